import {createTransform} from 'redux-persist';

import type {Conversation} from '@core/api/generated';
import {getPersistedSize, MAX_PERSISTED_BYTES, takeWithinSize} from '@shared/utils/persistedSize';
import type {PersistOptions} from '@store/persistSlice';

import type {ConversationsState} from './conversationsSlice';
import {sortByActivity} from './ordering';

type ConversationsById = ConversationsState['byId'];
type TableRow = [fieldValues: unknown[], memberIndexes: number[]];

/** Stores each field name and member id once. Repeated, they are three quarters of the JSON. */
interface ConversationTable {
  fieldNames: (keyof Conversation)[];
  memberIds: string[];
  rows: TableRow[];
}

/** Keeps the most recently active conversations that fit. The next sync refetches any others. */
function encodeTable(byId: ConversationsById): ConversationTable {
  const conversations = sortByActivity(Object.values(byId));
  const allFieldNames = Object.keys(conversations[0] ?? {}) as (keyof Conversation)[];
  const fieldNames = allFieldNames.filter(fieldName => fieldName !== 'memberIds');
  const memberIds = [...new Set(conversations.flatMap(conversation => conversation.memberIds))];
  const indexesById = Object.fromEntries(memberIds.map((memberId, index) => [memberId, index]));

  const rows = conversations.map((conversation): TableRow => [
    fieldNames.map(fieldName => conversation[fieldName]),
    conversation.memberIds.map(memberId => indexesById[memberId]),
  ]);
  const maxRowBytes = MAX_PERSISTED_BYTES - getPersistedSize(memberIds);
  return {fieldNames, memberIds, rows: takeWithinSize(rows, maxRowBytes)};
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
