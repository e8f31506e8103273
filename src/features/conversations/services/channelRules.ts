import type {Conversation, User} from '@core/api/generated';

const MAX_CHANNEL_NAME_LENGTH = 60;

export function canCreateChannel(user: User): boolean {
  return user.role !== 'driver';
}

export function canManageChannel(user: User, conversation: Conversation): boolean {
  const isAdminMember = user.role === 'admin' && conversation.memberIds.includes(user.id);
  return conversation.kind === 'channel' && (conversation.createdBy === user.id || isAdminMember);
}

export function normalizeChannelName(name: string): string {
  return name.trim().replace(/^#/, '').replace(/\s+/g, ' ').trim();
}

/** Returns the sentence to show beside an invalid name. */
export function validateChannelName(name: string): string | undefined {
  const {length} = Array.from(normalizeChannelName(name));
  if (length === 0) {
    return 'Give the channel a name.';
  }
  if (length > MAX_CHANNEL_NAME_LENGTH) {
    return `That name has ${length} characters. The limit is ${MAX_CHANNEL_NAME_LENGTH}.`;
  }
  return undefined;
}
