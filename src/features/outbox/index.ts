export {registerOutboxListeners} from './services/outboxListeners';
export {queueMessage} from './services/queueMessage';
export {getBodyLength, isTransientError, MAX_BODY_LENGTH, validateBody} from './services/sendRules';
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
  storedMessagesFetched,
} from './state/outboxSlice';
export {getPersistedSize, MAX_PERSISTED_BYTES, sumPersistedSizes} from './state/persistedSize';
export type {Destination, Draft, MessageContent, OutboxItem, PickedMention} from './types';
