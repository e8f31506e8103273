import {UNCACHED_QUERY} from '@core/api/baseApi';
import {coalesceSync} from '@core/api/coalesceSync';
import {getErrorCode} from '@core/api/errorMessages';
import {api} from '@core/api/generated';
import {conversationRemoved} from '@core/realtime/actions';
import {selectIsConnected} from '@core/realtime/connectionSlice';
import type {AppThunk} from '@store/types';

import {cacheReplaced, changesReceived} from '../state/messagesSlice';
import {selectCache, selectRange} from '../state/selectors';
import {fetchLatestRange, loadList} from './messagePages';

/** A cache that missed more changes than this is replaced by the latest page. */
const MAX_APPLIED_CHANGES = 300;

function loadChanges(conversationId: string, afterRevision: number): AppThunk<Promise<void>> {
  return async dispatch => {
    const query = {conversationId, afterRevision, limit: MAX_APPLIED_CHANGES};
    const changes = await dispatch(
      api.endpoints.listMessageChanges.initiate(query, UNCACHED_QUERY),
    ).unwrap();
    if (changes.hasMore) {
      dispatch(cacheReplaced(await dispatch(fetchLatestRange({conversationId, parentId: null}))));
    } else {
      dispatch(changesReceived({...changes, conversationId, afterRevision}));
    }
  };
}

/** Brings a conversation's cache up to date. The next sync request repeats a failed one. */
export function syncConversation(conversationId: string): AppThunk<Promise<void>> {
  const mainList = {conversationId, parentId: null};
  return coalesceSync(`messages:${conversationId}`, async (dispatch, getState) => {
    if (!selectIsConnected(getState())) {
      return;
    }
    const cursor = selectCache(getState(), conversationId)?.cursor ?? null;
    const isLoaded = cursor !== null && selectRange(getState(), mainList);
    try {
      await dispatch(isLoaded ? loadChanges(conversationId, cursor) : loadList(mainList));
    } catch (error) {
      if (getErrorCode(error) === 'not_found') {
        dispatch(conversationRemoved({conversationId}));
      }
    }
  });
}
