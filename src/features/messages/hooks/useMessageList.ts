import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';

import type {ApiError} from '@core/api/ApiError';
import {selectIsConnected} from '@core/realtime/connectionSlice';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {loadList, loadNextPage} from '../services/messagePages';
import {listClosed, listOpened} from '../state/messagesSlice';
import {selectListMessages, selectRange} from '../state/selectors';
import type {PageDirection} from '../types';

interface FailedRequest {
  error: ApiError;
  /** Undefined for the list's first request. */
  direction?: PageDirection;
}

export type MessageListState = ReturnType<typeof useMessageList>;

/** Keeps a list loaded and in sync while mounted. It is empty without a `conversationId`. */
export function useMessageList(
  conversationId: string | undefined,
  parentId: string | null,
  anchorId: string | undefined,
) {
  const dispatch = useAppDispatch();
  const location = useMemo(
    () => (conversationId ? {conversationId, parentId, anchorId} : undefined),
    [conversationId, parentId, anchorId],
  );
  const range = useAppSelector(state => selectRange(state, location));
  const messages = useAppSelector(state => selectListMessages(state, location));
  const isConnected = useAppSelector(selectIsConnected);
  const [failedRequest, setFailedRequest] = useState<FailedRequest>();
  const isLoaded = range !== undefined;

  const loadPage = useCallback(
    (direction?: PageDirection) => {
      if (location) {
        setFailedRequest(undefined);
        dispatch(direction ? loadNextPage(location, direction) : loadList(location)).catch(error =>
          setFailedRequest({error, direction}),
        );
      }
    },
    [dispatch, location],
  );

  useEffect(() => {
    if (!location) {
      return undefined;
    }
    dispatch(listOpened({location, time: Date.now()}));
    return () => {
      dispatch(listClosed(location));
    };
  }, [dispatch, location]);

  const loadMissingPage = useEffectEvent(() => {
    if (!isLoaded) {
      loadPage();
    } else if (failedRequest?.direction) {
      loadPage(failedRequest.direction);
    }
  });
  useEffect(() => loadMissingPage(), [isLoaded, isConnected, location]);

  // A background sync may load the list after its own first request failed.
  const isFailureCurrent = isLoaded === (failedRequest?.direction !== undefined);

  return {
    messages,
    isLoaded,
    hasOlder: Boolean(range?.first),
    hasNewer: Boolean(range?.last),
    error: isFailureCurrent ? failedRequest?.error : undefined,
    loadPage,
    retryRequest: () => loadPage(failedRequest?.direction),
  };
}
