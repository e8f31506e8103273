import {createTransform} from 'redux-persist';

import type {Conversation} from '@core/api/generated';
import type {PersistOptions} from '@store/persistSlice';

import type {ConversationsState} from './conversationsSlice';
import {sortByActivity} from './ordering';

/** The next sync refetches the joined conversations that either limit excludes. */
const MAX_STORED_CONVERSATIONS = 1_000;
const MAX_STORED_MEMBERSHIPS = 50_000;

type ConversationsById = ConversationsState['byId'];

/** Stores each field name and member id once. Repeated, they are three quarters of the JSON. */
interface ConversationTable {
  fieldNames: (keyof Conversation)[];
  memberIds: string[];
  rows: [fieldValues: unknown[], memberIndexes: number[]][];
}

function listStoredConversations(byId: ConversationsById): Conversation[] {
  let membershipCount = 0;
  return sortByActivity(Object.values(byId))
    .slice(0, MAX_STORED_CONVERSATIONS)
    .filter(conversation => {
      membershipCount += conversation.memberIds.length;
      return membershipCount <= MAX_STORED_MEMBERSHIPS;
    });
}

function encodeTable(byId: ConversationsById): ConversationTable {
  const conversations = listStoredConversations(byId);
  const allFieldNames = Object.keys(conversations[0] ?? {}) as (keyof Conversation)[];
  const fieldNames = allFieldNames.filter(fieldName => fieldName !== 'memberIds');
  const memberIndexes = new Map<string, number>();

  function getMemberIndex(memberId: string): number {
    const index = memberIndexes.get(memberId) ?? memberIndexes.size;
    memberIndexes.set(memberId, index);
    return index;
  }

  const rows: ConversationTable['rows'] = conversations.map(conversation => [
    fieldNames.map(fieldName => conversation[fieldName]),
    conversation.memberIds.map(getMemberIndex),
  ]);
  return {fieldNames, memberIds: [...memberIndexes.keys()], rows};
}

function decodeTable({fieldNames, memberIds, rows}: ConversationTable): ConversationsById {
  const conversations = rows.map(([fieldValues, memberIndexes]) => ({
    ...Object.fromEntries(fieldNames.map((fieldName, index) => [fieldName, fieldValues[index]])),
    memberIds: memberIndexes.map(index => memberIds[index]),
  })) as Conversation[];
  return Object.fromEntries(conversations.map(conversation => [conversation.id, conversation]));
}

export const CONVERSATIONS_PERSISTENCE: PersistOptions<ConversationsState> = {
  key: 'conversations',
  version: 1,
  whitelist: ['byId', 'pendingReads', 'isListLoaded'],
  throttle: 500,
  transforms: [createTransform(encodeTable, decodeTable, {whitelist: ['byId']})],
};
