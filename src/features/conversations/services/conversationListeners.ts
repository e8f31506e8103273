import {api} from '@core/api/generated';
import {getServerEventAction, isMessageEvent, syncRequested} from '@core/realtime/actions';
import type {AppThunk, StartListening} from '@store/types';

import {selectConfirmedConversations, selectPendingReads, selectUserId} from '../state/selectors';
import {isBeingFetched, refreshConversation, syncConversations} from './conversationSync';
import {registerDirectoryListeners} from './directorySync';
import {registerLoadTargetListener} from './loadChannelTargets';
import {sendPendingReads} from './readPositions';

const conversationUpdated = getServerEventAction('conversation:update');
const readPositionUpdated = getServerEventAction('read:update');

/**
 * Refetches a conversation if the reducer could not advance its `field` to an event's `value`.
 * An uncached conversation is ignored unless it is being fetched, because the events of a public
 * channel also reach its non-members.
 */
function refreshIfBehind(
  conversationId: string,
  field: 'revision' | 'lastReadSequence',
  value: number,
): AppThunk {
  return (dispatch, getState) => {
    const conversation = selectConfirmedConversations(getState())[conversationId];
    if (conversation ? conversation[field] < value : dispatch(isBeingFetched(conversationId))) {
      dispatch(refreshConversation(conversationId));
    }
  };
}

export function registerConversationListeners(startListening: StartListening): void {
  registerDirectoryListeners(startListening);
  registerLoadTargetListener(startListening);

  startListening({
    actionCreator: syncRequested,
    effect: (_action, {dispatch}) => {
      dispatch(sendPendingReads());
      dispatch(syncConversations());
    },
  });

  startListening({
    predicate: isMessageEvent,
    effect: ({payload: message}, {dispatch}) =>
      dispatch(refreshIfBehind(message.conversationId, 'revision', message.revision)),
  });

  startListening({
    actionCreator: readPositionUpdated,
    effect: ({payload: {conversationId, userId, lastReadSequence}}, {dispatch, getState}) => {
      const hasLaterPendingRead = selectPendingReads(getState())[conversationId] > lastReadSequence;
      if (userId === selectUserId(getState()) && !hasLaterPendingRead) {
        dispatch(refreshIfBehind(conversationId, 'lastReadSequence', lastReadSequence));
      }
    },
  });

  startListening({
    predicate: api.endpoints.removeMember.matchFulfilled,
    effect: ({meta}, {dispatch}) =>
      dispatch(refreshConversation(meta.arg.originalArgs.conversationId)),
  });

  startListening({
    actionCreator: conversationUpdated,
    effect: ({payload: {conversationId, memberUserIds}}, {dispatch, getState}) => {
      const isCached = conversationId in selectConfirmedConversations(getState());
      const isMember = memberUserIds.includes(selectUserId(getState()));
      if (isCached || isMember || dispatch(isBeingFetched(conversationId))) {
        dispatch(refreshConversation(conversationId));
      }
    },
  });
}
