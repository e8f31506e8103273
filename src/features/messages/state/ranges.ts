import type {Message} from '@core/api/generated';

import type {ConversationCache, ListLocation, SequenceRange} from '../types';

export const MAIN_RANGE_KEY = 'main';

const UNBOUNDED_RANGE: SequenceRange = {first: null, last: null};

export function getRangeKey({parentId, anchorId}: Omit<ListLocation, 'conversationId'>): string {
  const listKey = parentId ?? MAIN_RANGE_KEY;
  return anchorId ? `${listKey}@${anchorId}` : listKey;
}

function isInRange({sequence}: Message, {first, last}: SequenceRange): boolean {
  return sequence >= (first ?? 0) && sequence <= (last ?? Infinity);
}

export function compareSequences(first: Message, second: Message): number {
  return first.sequence - second.sequence;
}

/** Returns the messages of one list within `range`, oldest first. */
export function listMessagesInRange(
  messagesById: Record<string, Message>,
  parentId: string | null,
  range: SequenceRange,
): Message[] {
  return Object.values(messagesById)
    .filter(message => message.parentId === parentId && isInRange(message, range))
    .sort(compareSequences);
}

function hasEveryReply(messagesById: Record<string, Message>, parent: Message): boolean {
  // `replyCount` does not include a reply that is newer than the cached parent.
  const countedRange = {first: null, last: parent.revision};
  return listMessagesInRange(messagesById, parent.id, countedRange).length === parent.replyCount;
}

/** Returns a range for `location` if the cached messages already cover it. */
export function deriveRange(
  {messagesById, rangesByKey}: ConversationCache,
  {parentId, anchorId}: ListLocation,
): SequenceRange | undefined {
  const parent = parentId && messagesById[parentId];
  const isComplete = parent && hasEveryReply(messagesById, parent);
  const range = isComplete ? UNBOUNDED_RANGE : rangesByKey[getRangeKey({parentId})];
  if (!range) {
    return undefined;
  }
  const coversAnchor =
    !anchorId || (anchorId in messagesById && isInRange(messagesById[anchorId], range));
  return coversAnchor ? {...range} : undefined;
}
