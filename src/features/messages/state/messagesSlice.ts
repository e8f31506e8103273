import {createSlice, current, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import {createTransform} from 'redux-persist';

import {api, type Message} from '@core/api/generated';
import {conversationRemoved, getServerEventAction, syncRequested} from '@core/realtime/actions';
import {signedOut} from '@features/auth';
import type {PersistOptions} from '@store/persistSlice';

import type {CachesById, ListLocation, SequenceRange} from '../types';
import {limitForMemory, limitForStorage} from './cacheLimits';
import {
  applyChanges,
  applyLiveMessage,
  applyPage,
  createCache,
  type MessageBatch,
} from './cacheUpdates';
import {deriveRange, getRangeKey} from './ranges';

interface MessagesState {
  cachesById: CachesById;
  /** One conversation id for each mounted list. */
  openIds: string[];
}

export interface LoadedRange extends MessageBatch {
  location: ListLocation;
  range: SequenceRange;
}

interface RangeExtension extends MessageBatch {
  location: ListLocation;
  bound: keyof SequenceRange;
  from: number;
  to: number | null;
}

interface ReceivedChanges extends MessageBatch {
  conversationId: string;
  afterRevision: number;
}

const initialState: MessagesState = {cachesById: {}, openIds: []};

export const MESSAGES_PERSISTENCE: PersistOptions<MessagesState> = {
  key: 'messages',
  version: 1,
  whitelist: ['cachesById'],
  throttle: 500,
  transforms: [createTransform(limitForStorage, null, {whitelist: ['cachesById']})],
};

const isMessageChange = isAnyOf(
  getServerEventAction('message:new'),
  getServerEventAction('message:update'),
  getServerEventAction('operator:reply'),
  api.endpoints.editMessage.matchFulfilled,
  api.endpoints.deleteMessage.matchFulfilled,
  api.endpoints.setReaction.matchFulfilled,
  api.endpoints.acknowledgeEscalation.matchFulfilled,
  api.endpoints.resolveEscalation.matchFulfilled,
  api.endpoints.answerCustomer.matchFulfilled,
  api.endpoints.retryEmailAnswer.matchFulfilled,
);

function receiveMessage(state: MessagesState, message: Message): void {
  const cache = state.cachesById[message.conversationId];
  if (cache) {
    applyLiveMessage(cache, message);
  }
}

function storeRange(state: MessagesState, {location, range, ...page}: LoadedRange): void {
  const cache = state.cachesById[location.conversationId];
  if (cache) {
    applyPage(cache, page);
    cache.rangesByKey[getRangeKey(location)] ??= range;
  }
}

const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    /** Precedes a first fetch, so that live events during the fetch are kept. */
    cacheRequested(state, {payload}: PayloadAction<{conversationId: string; time: number}>) {
      state.cachesById[payload.conversationId] ??= createCache(payload.time);
    },
    listOpened(
      state,
      {payload: {location, time}}: PayloadAction<{location: ListLocation; time: number}>,
    ) {
      state.openIds.push(location.conversationId);
      state.cachesById[location.conversationId] ??= createCache(time);
      const cache = state.cachesById[location.conversationId];
      cache.usedAt = time;
      cache.rangesByKey[getRangeKey(location)] ??= deriveRange(cache, location);
    },
    listClosed(state, {payload: location}: PayloadAction<ListLocation>) {
      const closedIndex = state.openIds.indexOf(location.conversationId);
      state.openIds = state.openIds.filter((_id, index) => index !== closedIndex);
    },
    rangeLoaded(state, {payload}: PayloadAction<LoadedRange>) {
      storeRange(state, payload);
    },
    rangeExtended(state, {payload}: PayloadAction<RangeExtension>) {
      const cache = state.cachesById[payload.location.conversationId];
      const range = cache?.rangesByKey[getRangeKey(payload.location)];
      // The range may have been trimmed or replaced during the request.
      if (range?.[payload.bound] === payload.from) {
        applyPage(cache, payload);
        range[payload.bound] = payload.to;
      }
    },
    cacheReplaced(state, {payload}: PayloadAction<LoadedRange>) {
      const {conversationId} = payload.location;
      if (state.cachesById[conversationId]) {
        const {usedAt, latestRevision} = state.cachesById[conversationId];
        state.cachesById[conversationId] = {...createCache(usedAt), latestRevision};
        storeRange(state, payload);
      }
    },
    changesReceived(state, {payload}: PayloadAction<ReceivedChanges>) {
      const cache = state.cachesById[payload.conversationId];
      if (cache) {
        applyChanges(cache, payload.afterRevision, payload);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(conversationRemoved, (state, {payload}) => {
        delete state.cachesById[payload.conversationId];
      })
      .addCase(syncRequested, state => {
        const {cachesById, openIds} = current(state);
        // Unchanged caches keep their identity, so that they are not written to storage again.
        const limitedCaches = limitForMemory(cachesById, openIds);
        state.cachesById = copyWithStructuralSharing(cachesById, limitedCaches);
      })
      .addCase(getServerEventAction('message:ack'), (state, {payload}) => {
        if ('message' in payload) {
          receiveMessage(state, payload.message);
        }
      })
      .addMatcher(isMessageChange, (state, {payload}) => receiveMessage(state, payload)),
});

export const messagesReducer = messagesSlice.reducer;

export const {
  cacheReplaced,
  cacheRequested,
  changesReceived,
  listClosed,
  listOpened,
  rangeExtended,
  rangeLoaded,
} = messagesSlice.actions;
