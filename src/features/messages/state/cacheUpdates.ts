import type {Message, MessageChanges} from '@core/api/generated';

import type {ConversationCache} from '../types';

/** Messages that reflect every change up to `revision`. */
export type MessageBatch = Pick<MessageChanges, 'items' | 'revision'>;

export function createCache(usedAt: number): ConversationCache {
  return {cursor: null, latestRevision: 0, messagesById: {}, rangesByKey: {}, usedAt};
}

function storeMessages(cache: ConversationCache, {items, revision}: MessageBatch): void {
  cache.latestRevision = Math.max(cache.latestRevision, revision);
  for (const message of items) {
    if (message.revision > (cache.messagesById[message.id]?.revision ?? 0)) {
      cache.messagesById[message.id] = message;
    }
  }
}

export function applyLiveMessage(cache: ConversationCache, message: Message): void {
  storeMessages(cache, {items: [message], revision: message.revision});
  if (cache.cursor === null || message.revision === cache.cursor + 1) {
    cache.cursor = message.revision;
  }
}

export function applyPage(cache: ConversationCache, page: MessageBatch): void {
  storeMessages(cache, page);
  // A page that predates the cursor moves it back, so that the next sync updates its messages.
  cache.cursor = Math.min(cache.cursor ?? page.revision, page.revision);
}

export function applyChanges(
  cache: ConversationCache,
  afterRevision: number,
  changes: MessageBatch,
): void {
  storeMessages(cache, changes);
  if (cache.cursor !== null && cache.cursor >= afterRevision) {
    cache.cursor = Math.max(cache.cursor, changes.revision);
  }
}
