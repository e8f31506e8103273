import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Message} from '@core/api/generated';

import type {ListEntry} from '../types';

const MAX_GROUP_GAP_MS = 5 * 60_000;

/** Every field but `entry` is a primitive, so that a memoized row can compare them. */
export interface MessageRowData {
  entryKey: string;
  entry: ListEntry;
  isOwn: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
  isFirstUnread: boolean;
  isThreadParent: boolean;
  showsReceipt: boolean;
}

interface RowOptions {
  userId: string;
  /** The id of the thread's parent, or null in a conversation's main list. */
  parentId: string | null;
  /** The read position after which messages are new, or null if none is. */
  unreadAfter: number | null;
}

export function isStoredMessage(entry: ListEntry): entry is Message {
  return 'sequence' in entry;
}

const parseCreationTime = weakMapMemoize((entry: ListEntry) => {
  const date = new Date(entry.createdAt);
  return {time: date.getTime(), day: date.toDateString()};
});

/** Lays out `entries`, which are ordered oldest first, as groups under dividers. */
export function buildRows(
  entries: ListEntry[],
  {userId, parentId, unreadAfter}: RowOptions,
): MessageRowData[] {
  const getAuthorId = (entry: ListEntry) => (isStoredMessage(entry) ? entry.authorId : userId);
  const isThreadParent = (entry: ListEntry) => isStoredMessage(entry) && entry.id === parentId;

  const messages = entries.filter(isStoredMessage).filter(message => !message.deleted);
  const firstUnread = messages.find(
    ({authorId, sequence}) => authorId !== userId && sequence > (unreadAfter ?? Infinity),
  );
  const latestOwn = messages.filter(({authorId}) => authorId === userId).pop();

  function isSameGroup(previous: ListEntry | undefined, next: ListEntry | undefined): boolean {
    if (!previous || !next || next === firstUnread || isThreadParent(previous)) {
      return false;
    }
    const start = parseCreationTime(previous);
    const end = parseCreationTime(next);
    return (
      getAuthorId(previous) === getAuthorId(next) &&
      start.day === end.day &&
      end.time - start.time < MAX_GROUP_GAP_MS
    );
  }

  return entries.map((entry, index) => ({
    // An outbox item and its stored copy share this key, so the row is not remounted on the ack.
    entryKey: `${getAuthorId(entry)}:${entry.clientId}`,
    entry,
    isOwn: getAuthorId(entry) === userId,
    startsDay:
      index === 0 || parseCreationTime(entries[index - 1]).day !== parseCreationTime(entry).day,
    startsGroup: !isSameGroup(entries[index - 1], entry),
    endsGroup: !isSameGroup(entry, entries[index + 1]),
    isFirstUnread: entry === firstUnread,
    isThreadParent: isThreadParent(entry),
    showsReceipt: parentId === null && entry === latestOwn,
  }));
}
