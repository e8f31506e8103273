/**
 * Applies live events to a cached Conversation, whose counts and preview must stay exact at its
 * `revision` and `lastReadSequence`. An event that cannot be applied exactly advances neither
 * field, which is how the listeners and the periodic version check detect that a refetch is due.
 */
import type {Conversation, Message, MessagePreview} from '@core/api/generated';

/** Both limits equal the server's. */
const MAX_UNREAD_COUNT = 100;
const MAX_PREVIEW_LENGTH = 160;

export function applyMessage(conversation: Conversation, message: Message, userId: string): void {
  if (message.revision !== conversation.revision + 1) {
    return;
  }
  if (message.parentId !== null) {
    conversation.revision = message.revision;
  } else if (message.sequence === message.revision) {
    applyNewMessage(conversation, message, userId);
  } else {
    applyChangedMessage(conversation, message, userId);
  }
}

/** The counts after a partial read are unknown, so only a read of the last message is applied. */
export function applyReadPosition(conversation: Conversation, sequence: number): void {
  if (sequence > conversation.lastReadSequence && sequence >= getLastSequence(conversation)) {
    conversation.lastReadSequence = sequence;
    conversation.unreadCount = 0;
    conversation.mentionCount = 0;
  }
}

/** Returns a copy that includes an unconfirmed read. A partial read gives upper bounds. */
export function mergePendingRead(conversation: Conversation, sequence: number): Conversation {
  const maxUnreadCount = Math.max(getLastSequence(conversation) - sequence, 0);
  return {
    ...conversation,
    lastReadSequence: sequence,
    unreadCount: Math.min(conversation.unreadCount, maxUnreadCount),
    mentionCount: Math.min(conversation.mentionCount, maxUnreadCount),
  };
}

function applyNewMessage(conversation: Conversation, message: Message, userId: string): void {
  conversation.revision = message.revision;
  conversation.lastMessage = buildPreview(message);
  if (isUnread(conversation, message, userId)) {
    conversation.unreadCount = Math.min(conversation.unreadCount + 1, MAX_UNREAD_COUNT);
    if (message.mentionIds.includes(userId)) {
      conversation.mentionCount = Math.min(conversation.mentionCount + 1, MAX_UNREAD_COUNT);
    }
  }
}

function applyChangedMessage(conversation: Conversation, message: Message, userId: string): void {
  const isLastMessage = conversation.lastMessage?.id === message.id;
  if (isLastMessage) {
    conversation.lastMessage = buildPreview(message);
  }
  // The cache holds neither the preceding message nor this message's former mentions.
  const isPreviewUnknown = isLastMessage && message.deleted;
  const areCountsUnknown =
    isUnread(conversation, message, userId) && (message.deleted || message.editedAt !== null);
  if (!isPreviewUnknown && !areCountsUnknown) {
    conversation.revision = message.revision;
  }
}

function isUnread(conversation: Conversation, message: Message, userId: string): boolean {
  return (
    message.authorId !== userId &&
    message.sequence > conversation.lastReadSequence &&
    conversation.memberIds.includes(userId)
  );
}

function getLastSequence(conversation: Conversation): number {
  return conversation.lastMessage?.sequence ?? 0;
}

function buildPreview(message: Message): MessagePreview {
  const {id, authorId, authorKind, sequence, createdAt} = message;
  const body = Array.from(message.body).slice(0, MAX_PREVIEW_LENGTH).join('');
  const [fileName = null] = message.files.map(file => file.name).sort();
  return {id, authorId, authorKind, body, fileName, sequence, createdAt};
}
