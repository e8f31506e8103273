import {useEffect, useMemo} from 'react';

import {useConversation} from '@features/conversations';
import {draftChanged, selectDraft, type Destination} from '@features/outbox';
import type {ConversationTarget, RootScreenProps} from '@navigation/types';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import type {AppThunk} from '@store/types';

import {selectMessage} from '../state/selectors';
import {useLoadChannel} from './useLoadChannel';

/** Adds `initialText` after any text that the user has already typed. */
function prefillDraft(destination: Destination, initialText: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), destination);
    if (!draft.text.includes(initialText)) {
      const text = draft.text ? `${draft.text}\n${initialText}` : initialText;
      dispatch(draftChanged({destination, draft: {...draft, text}}));
    }
  };
}

export function useConversationScreen({
  navigation,
  route: {params},
}: RootScreenProps<'Conversation'>) {
  const dispatch = useAppDispatch();
  const {messageId, initialText} = params;
  const loadChannel = useLoadChannel('loadId' in params ? params.loadId : undefined);
  const conversationId =
    'conversationId' in params ? params.conversationId : loadChannel.conversationId;
  const {conversation, ...conversationRequest} = useConversation(conversationId);
  const {error, refetch} = conversationId ? conversationRequest : loadChannel;

  const destination = useMemo(
    () => ({target: resolveTarget(params, loadChannel.conversationId), parentId: null}),
    [params, loadChannel.conversationId],
  );

  useEffect(() => {
    if (initialText) {
      dispatch(prefillDraft(destination, initialText));
      navigation.setParams({initialText: undefined});
    }
  }, [destination, dispatch, initialText, navigation]);

  // A reply is shown in its thread, above a list that is opened at its parent.
  const parentId = useAppSelector(state =>
    conversationId && messageId ? selectMessage(state, conversationId, messageId)?.parentId : null,
  );
  useEffect(() => {
    if (conversationId && parentId) {
      navigation.setParams({messageId: parentId});
      navigation.push('Thread', {conversationId, parentId, messageId});
    }
  }, [conversationId, messageId, navigation, parentId]);

  return {conversation, destination, error, refetch};
}

function resolveTarget(
  target: ConversationTarget,
  loadChannelId: string | undefined,
): ConversationTarget {
  if ('conversationId' in target) {
    return {conversationId: target.conversationId};
  }
  return loadChannelId ? {conversationId: loadChannelId} : {loadId: target.loadId};
}
