import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Message} from '@core/api/generated';
import {getPersistedSize, MAX_PERSISTED_BYTES, takeWithinSize} from '@shared/utils/persistedSize';

import type {CachesById, ConversationCache, SequenceRange} from '../types';
import {compareSequences, listMessagesInRange, MAIN_RANGE_KEY} from './ranges';

const MAX_CACHED_CONVERSATIONS = 50;

/** Each applies separately to a conversation's top-level messages, replies and thread parents. */
const MAX_KEPT_MESSAGES = 50;
const MAX_KEPT_BYTES = 100_000;

/** Returns the newest of `messages` within the limits, oldest first. */
function takeNewest(messages: Message[]): Message[] {
  const newestFirst = [...messages].sort(compareSequences).slice(-MAX_KEPT_MESSAGES).reverse();
  return takeWithinSize(newestFirst, MAX_KEPT_BYTES).reverse();
}

/** Narrows each list's range to its kept messages. Ranges around an anchor are dropped. */
function narrowRanges(
  cache: ConversationCache,
  keptMessages: Message[],
): Record<string, SequenceRange> {
  const keptIds = new Set(keptMessages.map(message => message.id));
  const rangesByKey: Record<string, SequenceRange> = {};
  for (const parentId of new Set([null, ...keptMessages.map(message => message.parentId)])) {
    const key = parentId ?? MAIN_RANGE_KEY;
    const range = cache.rangesByKey[key];
    const messages = range ? listMessagesInRange(cache.messagesById, parentId, range) : [];
    const oldestKept = messages.find(message => keptIds.has(message.id));
    if (range && oldestKept === messages[0]) {
      rangesByKey[key] = range;
    } else if (oldestKept) {
      rangesByKey[key] = {first: oldestKept.sequence, last: null};
    }
  }
  return rangesByKey;
}

const trimCache = weakMapMemoize((cache: ConversationCache): ConversationCache => {
  const {messagesById} = cache;
  const mainRange = cache.rangesByKey[MAIN_RANGE_KEY];
  const topLevelMessages = mainRange
    ? takeNewest(listMessagesInRange(messagesById, null, mainRange))
    : [];
  const replies = takeNewest(Object.values(messagesById).filter(message => message.parentId));
  const parentIds = new Set(replies.map(reply => reply.parentId));
  const parents = takeNewest(Object.values(messagesById).filter(({id}) => parentIds.has(id)));

  return {
    ...cache,
    messagesById: Object.fromEntries(
      [...topLevelMessages, ...replies, ...parents].map(message => [message.id, message]),
    ),
    rangesByKey: narrowRanges(cache, [...topLevelMessages, ...replies]),
  };
});

function listRecentCaches(cachesById: CachesById): [string, ConversationCache][] {
  return Object.entries(cachesById)
    .sort(([, first], [, second]) => second.usedAt - first.usedAt)
    .slice(0, MAX_CACHED_CONVERSATIONS)
    .map(([conversationId, cache]) => [conversationId, trimCache(cache)]);
}

/** Bounds the caches in memory. Those of `openIds` are on screen and stay whole. */
export function limitForMemory(cachesById: CachesById, openIds: string[]): CachesById {
  const openCaches = Object.entries(cachesById).filter(([id]) => openIds.includes(id));
  return Object.fromEntries([...listRecentCaches(cachesById), ...openCaches]);
}

/** Bounds the caches to one storage entry. */
export function limitForStorage(cachesById: CachesById): CachesById {
  return Object.fromEntries(
    takeWithinSize(listRecentCaches(cachesById), MAX_PERSISTED_BYTES, ([, cache]) =>
      getPersistedSize(cache),
    ),
  );
}
