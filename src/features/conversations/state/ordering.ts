import type {Conversation} from '@core/api/generated';

export function getActivityTime(conversation: Conversation): string {
  return conversation.lastMessage?.createdAt ?? conversation.createdAt;
}

/** Returns a copy with the most recently active conversation first. */
export function sortByActivity(conversations: Conversation[]): Conversation[] {
  return conversations
    .map(conversation => ({conversation, time: Date.parse(getActivityTime(conversation))}))
    .sort((first, second) => second.time - first.time)
    .map(({conversation}) => conversation);
}
