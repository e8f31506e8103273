import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {api, type Conversation} from '@core/api/generated';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useToast} from '@shared/hooks/useToast';
import type {AppThunk} from '@store/types';

import {selectDirectMessage} from '../state/selectors';

interface OpenOptions {
  initialText?: string;
  /** Replaces the current screen, so that Back skips it. */
  shouldReplace?: boolean;
}

/** A cached DM needs no request, so it also opens offline. Rejects with an `ApiError`. */
export function getOrCreateDirectMessage(memberIds: string[]): AppThunk<Promise<Conversation>> {
  return async (dispatch, getState) => {
    const request = {conversationCreateRequest: {kind: 'dm' as const, memberIds}};
    return (
      selectDirectMessage(getState(), memberIds) ??
      dispatch(api.endpoints.createConversation.initiate(request)).unwrap()
    );
  };
}

export function useOpenDirectMessage() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isOpening, setIsOpening] = useState(false);

  async function openDirectMessage(
    memberIds: string[],
    {initialText, shouldReplace}: OpenOptions = {},
  ) {
    setIsOpening(true);
    try {
      const {id: conversationId} = await dispatch(getOrCreateDirectMessage(memberIds));
      // The user may have left the screen during the request.
      if (navigation.isFocused()) {
        const createAction = shouldReplace ? StackActions.replace : StackActions.push;
        navigation.dispatch(createAction('Conversation', {conversationId, initialText}));
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      setIsOpening(false);
    }
  }

  return {openDirectMessage, isOpening};
}
