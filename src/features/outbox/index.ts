export {registerOutboxListeners} from './services/outboxListeners';
export {queueMessage} from './services/queueMessage';
export {
  canCancelUpload,
  getBodyLength,
  isTransientError,
  MAX_BODY_LENGTH,
  validateBody,
} from './services/sendRules';
export {loadChannelResolved} from './state/destinations';
export {
  draftChanged,
  DRAFTS_PERSISTENCE,
  draftsReducer,
  EMPTY_DRAFT,
  selectDraft,
  selectDraftText,
} from './state/draftsSlice';
export {
  itemDiscarded,
  itemRetried,
  OUTBOX_PERSISTENCE,
  outboxReducer,
  selectDestinationItems,
  selectFailedCount,
  selectOutboxItems,
  selectUnsentCount,
  selectUploadProgress,
  storedMessagesFetched,
  uploadCancelled,
} from './state/outboxSlice';
export type {Attachment, Destination, Draft, OutboxItem} from './types';
