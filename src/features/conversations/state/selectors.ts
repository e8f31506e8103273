import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import type {Conversation} from '@core/api/generated';
import type {RootState} from '@store/types';

import {selectActiveUsers} from './directorySlice';
import {mergePendingRead} from './liveUpdates';
import {sortByActivity} from './ordering';

export const selectUserId = (state: RootState) => state.conversations.userId;
export const selectIsListLoaded = (state: RootState) => state.conversations.isListLoaded;
export const selectListError = (state: RootState) => state.conversations.listError;
export const selectPendingReads = (state: RootState) => state.conversations.pendingReads;

/** The server's state, without pending reads. Screens use the other selectors. */
export const selectConfirmedConversations = (state: RootState) => state.conversations.byId;

const mergePendingReadMemoized = weakMapMemoize(mergePendingRead);

function includePendingRead(conversation: Conversation, pendingReads: Record<string, number>) {
  const sequence = pendingReads[conversation.id];
  return sequence ? mergePendingReadMemoized(conversation, sequence) : conversation;
}

export function selectConversation(
  state: RootState,
  conversationId: string | undefined,
): Conversation | undefined {
  const conversation = conversationId && selectConfirmedConversations(state)[conversationId];
  return conversation ? includePendingRead(conversation, selectPendingReads(state)) : undefined;
}

export function selectConversationError(state: RootState, conversationId: string | undefined) {
  return conversationId ? state.conversations.errorsById[conversationId] : undefined;
}

const selectCachedConversations = createSelector(
  [selectConfirmedConversations, selectPendingReads],
  (byId, pendingReads) =>
    Object.values(byId).map(conversation => includePendingRead(conversation, pendingReads)),
);

/** The most recently active conversation is first. Archived channels are included. */
export const selectJoinedConversations = createSelector(
  [selectCachedConversations, selectUserId],
  (conversations, userId) =>
    sortByActivity(conversations.filter(conversation => conversation.memberIds.includes(userId))),
);

/** A muted conversation counts as unread only when it mentions the user. */
export function isUnread({archived, notifyLevel, unreadCount, mentionCount}: Conversation) {
  return !archived && (notifyLevel === 'muted' ? mentionCount : unreadCount) > 0;
}

export const selectUnreadConversations = createSelector(
  [selectJoinedConversations],
  conversations => conversations.filter(isUnread),
);

export function selectUnreadConversationCount(state: RootState): number {
  return selectUnreadConversations(state).length;
}

/** Returns the load's public channel if it is cached. */
export const selectLoadChannel = createSelector(
  [selectCachedConversations, (_state: RootState, loadId: string | undefined) => loadId],
  (conversations, loadId) =>
    conversations.find(
      conversation => isLoadChannel(conversation) && conversation.linkId === loadId,
    ),
);

export function isLoadChannel({visibility, linkType}: Conversation): boolean {
  return visibility === 'public' && linkType === 'load';
}

export function selectDirectMessage(state: RootState, otherMemberIds: string[]) {
  const participantIds = new Set([selectUserId(state), ...otherMemberIds]);
  return selectCachedConversations(state).find(
    ({kind, memberIds}) =>
      kind === 'dm' &&
      memberIds.length === participantIds.size &&
      memberIds.every(memberId => participantIds.has(memberId)),
  );
}

/** Returns whether `conversation` is private and no other active person is a member. */
export function selectIsOnlyReader(
  state: RootState,
  conversation: Conversation | undefined,
): boolean {
  return (
    conversation?.visibility === 'private' &&
    !selectActiveUsers(state).some(
      ({id}) => id !== selectUserId(state) && conversation.memberIds.includes(id),
    )
  );
}
