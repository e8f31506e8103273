export {registerOutboxListeners} from './services/outboxListeners';
export {queueMessage} from './services/queueMessage';
export {
  canCancelUpload,
  getBodyLength,
  isTransientError,
  MAX_BODY_LENGTH,
  validateBody,
} from './services/sendRules';
export {getDestinationKey, loadChannelResolved} from './state/destinations';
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
export {getPersistedSize, MAX_PERSISTED_BYTES, sumPersistedSizes} from './state/persistedSize';
export type {
  Attachment,
  Destination,
  Draft,
  MessageContent,
  OutboxItem,
  PickedMention,
} from './types';
