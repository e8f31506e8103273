import type {ApiErrorCode} from '@core/api/ApiError';
import type {AppThunk} from '@store/types';

import {itemQueued, selectOutboxItems} from '../state/outboxSlice';
import {MAX_PERSISTED_BYTES, sumPersistedSizes} from '../state/persistedSize';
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
      failedAttemptCount: 0,
      errorCode: null,
    };
    if (sumPersistedSizes([...selectOutboxItems(getState()), item]) > MAX_PERSISTED_BYTES) {
      return 'outbox_full';
    }
    dispatch(itemQueued(item));
    return null;
  };
}
