import type {AppThunk} from '@store/types';

import {conversationRead} from '../state/conversationsSlice';
import {selectConversation, selectPendingReads, selectUserId} from '../state/selectors';

/** Advances the read position of a joined conversation at once, also while offline. */
export function markConversationRead(conversationId: string, sequence: number): AppThunk {
  return (dispatch, getState, {realtime}) => {
    const conversation = selectConversation(getState(), conversationId);
    const isMember = conversation?.memberIds.includes(selectUserId(getState()));
    if (conversation && isMember && sequence > conversation.lastReadSequence) {
      dispatch(conversationRead({conversationId, sequence}));
      realtime.emitEvent('read:mark', {conversationId, sequence});
    }
  };
}

export function sendPendingReads(): AppThunk {
  return (_dispatch, getState, {realtime}) => {
    for (const [conversationId, sequence] of Object.entries(selectPendingReads(getState()))) {
      realtime.emitEvent('read:mark', {conversationId, sequence});
    }
  };
}
