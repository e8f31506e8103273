import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Message} from '@core/api/generated';
import type {RootState} from '@store/types';

import type {ConversationCache, ListLocation, SequenceRange} from '../types';
import {getRangeKey, listMessagesInRange} from './ranges';

const NO_MESSAGES: Message[] = [];

const listMessagesMemoized = weakMapMemoize(listMessagesInRange);

export const selectCaches = (state: RootState) => state.messages.cachesById;
export const selectOpenIds = (state: RootState) => state.messages.openIds;

export function selectCache(
  state: RootState,
  conversationId: string,
): ConversationCache | undefined {
  return selectCaches(state)[conversationId];
}

export function selectMessage(
  state: RootState,
  conversationId: string,
  messageId: string,
): Message | undefined {
  return selectCache(state, conversationId)?.messagesById[messageId];
}

export function selectRange(
  state: RootState,
  location: ListLocation | undefined,
): SequenceRange | undefined {
  return (
    location && selectCache(state, location.conversationId)?.rangesByKey[getRangeKey(location)]
  );
}

/** Returns the loaded messages of a list, oldest first. */
export function selectListMessages(
  state: RootState,
  location: ListLocation | undefined,
): Message[] {
  const range = selectRange(state, location);
  if (!location || !range) {
    return NO_MESSAGES;
  }
  const {messagesById} = selectCaches(state)[location.conversationId];
  return listMessagesMemoized(messagesById, location.parentId, range);
}
