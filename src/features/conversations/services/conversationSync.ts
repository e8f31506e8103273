import type {ApiError} from '@core/api/ApiError';
import {UNCACHED_QUERY} from '@core/api/baseApi';
import {coalesceSync} from '@core/api/coalesceSync';
import {getErrorCode} from '@core/api/errorMessages';
import {api, type Conversation, type ConversationVersion} from '@core/api/generated';
import {fetchAllPages} from '@core/api/paging';
import {conversationRemoved} from '@core/realtime/actions';
import {selectIsSignedIn} from '@features/auth';
import type {AppThunk} from '@store/types';

import {
  conversationErrorChanged,
  conversationsReceived,
  listErrorChanged,
  listLoaded,
} from '../state/conversationsSlice';
import {
  selectConfirmedConversations,
  selectIsListLoaded,
  selectJoinedConversations,
} from '../state/selectors';

const LIST_PAGE_SIZE = 500;

/** When more conversations than this are outdated, the whole list is refetched instead. */
const MAX_SINGLE_REFETCH_COUNT = 10;

function getSyncKey(conversationId: string): string {
  return `conversation:${conversationId}`;
}

export function isBeingFetched(conversationId: string): AppThunk<boolean> {
  return (_dispatch, _getState, {runningSyncs}) => runningSyncs.has(getSyncKey(conversationId));
}

export function refreshConversation(conversationId: string): AppThunk<Promise<void>> {
  return coalesceSync(getSyncKey(conversationId), fetchConversation(conversationId));
}

/** Refetches every joined conversation that differs from the server's version. */
export function syncConversations(): AppThunk<Promise<void>> {
  return coalesceSync('conversations', async (dispatch, getState) => {
    dispatch(listErrorChanged(null));
    try {
      const isListLoaded = selectIsListLoaded(getState());
      let outdatedIds = isListLoaded ? await dispatch(fetchOutdatedIds()) : [];
      if (!isListLoaded || outdatedIds.length > MAX_SINGLE_REFETCH_COUNT) {
        await dispatch(fetchJoinedConversations());
        // Detects removals, and events that arrived before their conversation was cached.
        outdatedIds = await dispatch(fetchOutdatedIds());
      }
      await Promise.all(outdatedIds.map(id => dispatch(refreshConversation(id))));
    } catch (error) {
      if (selectIsSignedIn(getState())) {
        dispatch(listErrorChanged(error as ApiError));
      }
    }
  });
}

function fetchConversation(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cacheAtRequest = selectConfirmedConversations(getState());
    const {data, error} = await dispatch(
      api.endpoints.getConversation.initiate({conversationId}, UNCACHED_QUERY),
    );
    if (getErrorCode(error) === 'not_found') {
      dispatch(conversationRemoved({conversationId}));
    } else if (error) {
      dispatch(conversationErrorChanged({conversationId, error: error as ApiError}));
    } else if (data) {
      dispatch(storeResponse([data], cacheAtRequest));
    }
  };
}

function fetchJoinedConversations(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cacheAtRequest = selectConfirmedConversations(getState());
    const conversations = await fetchAllPages(cursor => {
      const query = {scope: 'joined', limit: LIST_PAGE_SIZE, cursor} as const;
      return dispatch(api.endpoints.listConversations.initiate(query, UNCACHED_QUERY)).unwrap();
    });
    dispatch(storeResponse(conversations, cacheAtRequest));
    dispatch(listLoaded());
  };
}

/** A response may predate a cached copy that changed during the request, so it is refetched. */
function storeResponse(
  conversations: Conversation[],
  cacheAtRequest: Record<string, Conversation>,
): AppThunk {
  return (dispatch, getState) => {
    const cache = selectConfirmedConversations(getState());
    const hasChanged = ({id}: Conversation) => cache[id] !== cacheAtRequest[id];

    dispatch(conversationsReceived(conversations.filter(item => !hasChanged(item))));
    conversations
      .filter(item => hasChanged(item) && !matchesVersion(cache[item.id], item))
      .forEach(item => dispatch(refreshConversation(item.id)));
  };
}

function fetchOutdatedIds(): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const {items: versions} = await dispatch(
      api.endpoints.listConversationVersions.initiate(undefined, UNCACHED_QUERY),
    ).unwrap();

    const cache = selectConfirmedConversations(getState());
    const joinedIds = new Set(versions.map(version => version.id));
    return [
      ...versions.filter(version => !matchesVersion(cache[version.id], version)),
      ...selectJoinedConversations(getState()).filter(({id}) => !joinedIds.has(id)),
    ].map(({id}) => id);
  };
}

function matchesVersion(conversation: Conversation | undefined, version: ConversationVersion) {
  return (
    conversation?.revision === version.revision &&
    conversation.lastReadSequence === version.lastReadSequence &&
    conversation.notifyLevel === version.notifyLevel
  );
}
