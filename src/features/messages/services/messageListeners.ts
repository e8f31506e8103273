import {isAnyOf} from '@reduxjs/toolkit';

import {UNCACHED_QUERY} from '@core/api/baseApi';
import {api} from '@core/api/generated';
import {syncRequested} from '@core/realtime/actions';
import {selectConversation, selectUnreadConversations} from '@features/conversations';
import {storedMessagesFetched} from '@features/outbox';
import type {RootState, StartListening} from '@store/types';

import {
  cacheReplaced,
  changesReceived,
  listOpened,
  rangeExtended,
  rangeLoaded,
} from '../state/messagesSlice';
import {selectCaches, selectOpenIds, selectRange} from '../state/selectors';
import {syncConversation} from './syncConversation';

const MAX_PREFETCHED_CONVERSATIONS = 15;

const isFetchResult = isAnyOf(cacheReplaced, changesReceived, rangeExtended, rangeLoaded);

function selectOutdatedIds(state: RootState): string[] {
  return Object.entries(selectCaches(state))
    .filter(([conversationId, {cursor, latestRevision}]) => {
      const summaryRevision = selectConversation(state, conversationId)?.revision ?? 0;
      return cursor !== null && cursor < Math.max(latestRevision, summaryRevision);
    })
    .map(([conversationId]) => conversationId);
}

/** Recent unread conversations are fetched before they are opened, to be readable offline. */
function selectPrefetchIds(state: RootState): string[] {
  return selectUnreadConversations(state)
    .slice(0, MAX_PREFETCHED_CONVERSATIONS)
    .map(conversation => conversation.id)
    .filter(conversationId => !selectRange(state, {conversationId, parentId: null}));
}

function fetchReadReceipts(conversationId: string) {
  return api.endpoints.listReadPositions.initiate({conversationId}, UNCACHED_QUERY);
}

export function registerMessageListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      syncRequested.match(action) ||
      selectCaches(state) !== selectCaches(previousState) ||
      state.conversations !== previousState.conversations,
    effect: (_action, {dispatch, getState}) => {
      const conversationIds = new Set([
        ...selectOutdatedIds(getState()),
        ...selectPrefetchIds(getState()),
      ]);
      conversationIds.forEach(conversationId => dispatch(syncConversation(conversationId)));
    },
  });

  startListening({
    actionCreator: syncRequested,
    effect: ({payload: {reason}}, {dispatch, getState}) => {
      for (const conversationId of new Set(selectOpenIds(getState()))) {
        dispatch(syncConversation(conversationId));
        if (reason !== 'periodic') {
          dispatch(fetchReadReceipts(conversationId));
        }
      }
    },
  });

  startListening({
    actionCreator: listOpened,
    effect: ({payload: {location}}, {dispatch}) => {
      dispatch(syncConversation(location.conversationId));
      if (!location.parentId) {
        dispatch(fetchReadReceipts(location.conversationId));
      }
    },
  });

  startListening({
    predicate: isFetchResult,
    effect: ({payload}, {dispatch}) => {
      dispatch(storedMessagesFetched(payload.items));
    },
  });
}
