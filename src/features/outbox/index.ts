export {discardItem} from './services/discardItem';
export {registerOutboxListeners} from './services/outboxListeners';
export {queueMessage} from './services/queueMessage';
export {
  canCancelUpload,
  canDiscardItem,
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
  itemRetried,
  OUTBOX_PERSISTENCE,
  outboxReducer,
  selectDestinationItems,
  selectOutboxItems,
  selectUnsentCount,
  selectUploadProgress,
  storedMessagesFetched,
  uploadCancelled,
} from './state/outboxSlice';
export type {Attachment, Destination, Draft, OutboxItem} from './types';
