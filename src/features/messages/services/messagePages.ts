import {UNCACHED_QUERY} from '@core/api/baseApi';
import {api, type Message, type MessagePage} from '@core/api/generated';
import {selectIsSignedIn} from '@features/auth';
import type {AppThunk} from '@store/types';

import {cacheRequested, rangeExtended, rangeLoaded, type LoadedRange} from '../state/messagesSlice';
import {selectMessage, selectRange} from '../state/selectors';
import type {ListLocation, PageDirection} from '../types';

function fetchMessage(messageId: string): AppThunk<Promise<Message>> {
  return dispatch =>
    dispatch(api.endpoints.getMessage.initiate({messageId}, UNCACHED_QUERY)).unwrap();
}

function fetchPage(
  {conversationId, parentId}: ListLocation,
  direction: PageDirection,
  cursor?: number,
): AppThunk<Promise<MessagePage>> {
  const {listMessages, listReplies} = api.endpoints;
  const query = {direction, cursor};
  return dispatch =>
    parentId
      ? dispatch(listReplies.initiate({...query, messageId: parentId}, UNCACHED_QUERY)).unwrap()
      : dispatch(listMessages.initiate({...query, conversationId}, UNCACHED_QUERY)).unwrap();
}

function getPageBound({nextCursor}: MessagePage): number | null {
  return nextCursor === null ? null : Number(nextCursor);
}

export function fetchLatestRange(location: ListLocation): AppThunk<Promise<LoadedRange>> {
  return async dispatch => {
    const page = await dispatch(fetchPage(location, 'older'));
    const range = {first: getPageBound(page), last: null};
    return {location, range, items: page.items, revision: page.revision};
  };
}

function fetchAnchoredRange(
  location: ListLocation,
  anchorId: string,
): AppThunk<Promise<LoadedRange>> {
  return async dispatch => {
    const anchor = await dispatch(fetchMessage(anchorId));
    const [olderPage, newerPage] = await Promise.all([
      dispatch(fetchPage(location, 'older', anchor.sequence + 1)),
      dispatch(fetchPage(location, 'newer', anchor.sequence)),
    ]);
    return {
      location,
      range: {first: getPageBound(olderPage), last: getPageBound(newerPage)},
      items: [anchor, ...olderPage.items, ...newerPage.items],
      revision: Math.min(olderPage.revision, newerPage.revision),
    };
  };
}

/** Fetches an uncached list's first messages, and a thread's parent. Rejects with an `ApiError`. */
export function loadList(location: ListLocation): AppThunk<Promise<void>> {
  const {conversationId, parentId, anchorId} = location;
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState()) || selectRange(getState(), location)) {
      return;
    }
    dispatch(cacheRequested({conversationId, time: Date.now()}));
    const loadedRange = await dispatch(
      anchorId ? fetchAnchoredRange(location, anchorId) : fetchLatestRange(location),
    );
    // The parent is fetched after the page, so that it is current at the page's revision.
    const isParentMissing = parentId && !selectMessage(getState(), conversationId, parentId);
    const parents = isParentMissing ? [await dispatch(fetchMessage(parentId))] : [];
    dispatch(rangeLoaded({...loadedRange, items: [...parents, ...loadedRange.items]}));
  };
}

/** Extends a loaded list by one page, if it has one. Rejects with an `ApiError`. */
export function loadNextPage(
  location: ListLocation,
  direction: PageDirection,
): AppThunk<Promise<void>> {
  const bound = direction === 'older' ? 'first' : 'last';
  return async (dispatch, getState) => {
    const from = selectRange(getState(), location)?.[bound];
    if (from) {
      const page = await dispatch(fetchPage(location, direction, from));
      dispatch(rangeExtended({...page, location, bound, from, to: getPageBound(page)}));
    }
  };
}
