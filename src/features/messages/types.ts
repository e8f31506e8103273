import type {Message} from '@core/api/generated';
import type {OutboxItem} from '@features/outbox';

/** Identifies a conversation's main list or a thread, opened at its end or around `anchorId`. */
export interface ListLocation {
  conversationId: string;
  parentId: string | null;
  anchorId?: string;
}

/** Inclusive bounds between which a list has no missing message. A null bound is the list's end. */
export interface SequenceRange {
  first: number | null;
  last: number | null;
}

export type PageDirection = 'older' | 'newer';

export interface ConversationCache {
  /** The messages and ranges reflect every change up to this revision. */
  cursor: number | null;
  /** The highest revision seen. It exceeds `cursor` while changes are missing. */
  latestRevision: number;
  messagesById: Record<string, Message>;
  rangesByKey: Record<string, SequenceRange | undefined>;
  /** Epoch milliseconds. The least recently used caches are evicted first. */
  usedAt: number;
}

export type CachesById = Record<string, ConversationCache>;

/** A stored message, or one that is still in the outbox. */
export type ListEntry = Message | OutboxItem;
