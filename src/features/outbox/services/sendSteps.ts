import type {ApiErrorCode} from '@core/api/ApiError';
import {getErrorCode} from '@core/api/errorMessages';
import {api} from '@core/api/generated';
import {getServerEventAction} from '@core/realtime/actions';
import {selectIsConnected} from '@core/realtime/connectionSlice';

import {loadChannelResolved} from '../state/destinations';
import {itemEmitted, selectOutboxItem} from '../state/outboxSlice';
import type {ListenerApi, OutboxItem} from '../types';
import {uploadAttachment} from './uploadStep';

/** Three timeouts outlast Socket.IO's 45 s heartbeat, so a dead socket fails no message. */
export const ACK_TIMEOUT_MS = 15_000;

/** The error code of a failed step, otherwise null. */
type StepResult = Promise<ApiErrorCode | null>;

const ackReceived = getServerEventAction('message:ack');

/** Runs the first step that `item` still needs. Each step records its result in the store. */
export function runNextStep(item: OutboxItem, listenerApi: ListenerApi): StepResult {
  if ('loadId' in item.target) {
    return resolveLoadChannel(item.target.loadId, listenerApi);
  }
  const attachment = item.attachments.find(({fileId}) => !fileId);
  if (attachment) {
    return uploadAttachment(item, attachment, listenerApi);
  }
  return emitItem(item, item.target.conversationId, listenerApi);
}

async function resolveLoadChannel(loadId: string, {dispatch}: ListenerApi): StepResult {
  const {data, error} = await dispatch(api.endpoints.openLoadChannel.initiate({loadId}));
  if (!data) {
    return getErrorCode(error);
  }
  dispatch(loadChannelResolved({loadId, conversationId: data.id}));
  return null;
}

async function emitItem(
  {clientId, body, mentionIds, loadId, parentId, attachments, escalation}: OutboxItem,
  conversationId: string,
  {dispatch, take, extra: {realtime}}: ListenerApi,
): StepResult {
  const fileIds = attachments.flatMap(({fileId}) => fileId ?? []);
  const payload = {clientId, conversationId, body, mentionIds, fileIds, loadId, escalation};
  const wasEmitted = parentId
    ? realtime.emitEvent('thread:reply', {...payload, parentId})
    : realtime.emitEvent('message:send', payload);
  if (!wasEmitted) {
    return 'unreachable';
  }
  dispatch(itemEmitted(clientId));

  const outcome = await take(
    (action, state) =>
      (ackReceived.match(action) && action.payload.clientId === clientId) ||
      !selectOutboxItem(state, clientId) ||
      !selectIsConnected(state),
    ACK_TIMEOUT_MS,
  );
  if (!outcome) {
    return 'timeout';
  }
  const [action] = outcome;
  return ackReceived.match(action) && 'error' in action.payload
    ? getErrorCode(action.payload.error)
    : null;
}
