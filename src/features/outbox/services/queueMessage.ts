import type {ApiErrorCode} from '@core/api/ApiError';
import {takeWithinSize} from '@shared/utils/persistedSize';
import type {AppThunk} from '@store/types';

import {itemQueued, selectOutboxItems} from '../state/outboxSlice';
import type {Destination, MessageContent, OutboxItem} from '../types';
import {validateBody} from './sendRules';

/** Appends a message to the outbox. Returns null, or the code with which it was refused. */
export function queueMessage(
  destination: Destination,
  content: MessageContent,
): AppThunk<ApiErrorCode | null> {
  return (dispatch, getState, {services}) => {
    const {attachments = []} = content;
    const errorCode = validateBody(content.body, attachments.length);
    if (errorCode) {
      return errorCode;
    }
    const item: OutboxItem = {
      ...destination,
      ...content,
      body: content.body.trim(),
      attachments,
      clientId: services.crypto.createUuid(),
      createdAt: new Date().toISOString(),
      sendState: 'pending',
      wasEmitted: false,
      failedAttemptCount: 0,
      errorCode: null,
    };
    if (!takeWithinSize([...selectOutboxItems(getState()), item]).includes(item)) {
      return 'outbox_full';
    }
    dispatch(itemQueued(item));
    return null;
  };
}
