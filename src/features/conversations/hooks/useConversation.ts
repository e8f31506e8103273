import {useCallback, useEffect} from 'react';

import {selectIsConnected} from '@core/realtime/connectionSlice';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import type {AppThunk} from '@store/types';

import {refreshConversation} from '../services/conversationSync';
import {conversationErrorChanged} from '../state/conversationsSlice';
import {selectConversation, selectConversationError, selectUserId} from '../state/selectors';

/** The periodic version check covers only joined conversations. */
function refreshUnlessJoined(conversationId: string): AppThunk {
  return (dispatch, getState) => {
    const conversation = selectConversation(getState(), conversationId);
    if (!conversation?.memberIds.includes(selectUserId(getState()))) {
      dispatch(refreshConversation(conversationId));
    }
  };
}

/** Returns a conversation, fetching it if necessary. After lost access, `error` is `not_found`. */
export function useConversation(conversationId: string | undefined) {
  const dispatch = useAppDispatch();
  const conversation = useAppSelector(state => selectConversation(state, conversationId));
  const error = useAppSelector(state => selectConversationError(state, conversationId));
  const isConnected = useAppSelector(selectIsConnected);

  useEffect(() => {
    if (conversationId) {
      dispatch(refreshUnlessJoined(conversationId));
    }
  }, [conversationId, dispatch, isConnected]);

  const refetch = useCallback(async () => {
    if (conversationId) {
      dispatch(conversationErrorChanged({conversationId, error: undefined}));
      await dispatch(refreshConversation(conversationId));
    }
  }, [conversationId, dispatch]);

  return {conversation, error, refetch};
}
