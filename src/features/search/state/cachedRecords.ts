import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';

import type {Load, Message, SearchResult} from '@core/api/generated';
import {FILE_KIND_LABELS} from '@features/files';
import {selectSortedLoads} from '@features/loads';
import {selectCaches} from '@features/messages';

import {foldForMatching} from '../services/highlights';

/** A message, file, load or operator action that is stored on the phone. */
export interface CachedRecord extends Pick<
  SearchResult,
  'id' | 'type' | 'occurredAt' | 'loadId' | 'file' | 'load' | 'action'
> {
  /** The message that is, or that holds, the record. */
  message: Message | null;
  /** Null for a message, whose author's name is not searched. */
  title: string | null;
  details: string | null;
  foldedText: string;
}

type RecordFields = Pick<CachedRecord, 'id' | 'type' | 'occurredAt' | 'loadId'> &
  Partial<CachedRecord>;

function buildRecord(fields: RecordFields, keywords = ''): CachedRecord {
  return {
    message: null,
    file: null,
    load: null,
    action: null,
    title: null,
    details: null,
    foldedText: foldForMatching([fields.title, fields.details, keywords].join(' ')),
    ...fields,
  };
}

/** Memoized, so that a new message does not fold the text of every other one again. */
const listMessageRecords = weakMapMemoize((message: Message): CachedRecord[] => {
  const getCommonFields = (source: Pick<Message, 'id' | 'createdAt' | 'loadId'>) => ({
    id: source.id,
    occurredAt: source.createdAt,
    loadId: source.loadId,
    message,
  });
  return [
    buildRecord({...getCommonFields(message), type: 'messages', details: message.body}),
    ...message.files.map(file =>
      buildRecord(
        {...getCommonFields(file), type: 'files', title: file.name, file},
        file.kind === 'other' ? '' : FILE_KIND_LABELS[file.kind],
      ),
    ),
    ...message.operatorActions.map(action =>
      buildRecord({...getCommonFields(action), type: 'actions', title: action.summary, action}),
    ),
  ];
});

const buildLoadRecord = weakMapMemoize((load: Load): CachedRecord => {
  const {id, updatedAt, reference, container, lane, customerName, stuckReason} = load;
  const details = [container, lane, customerName, stuckReason].filter(Boolean).join(' · ');
  return buildRecord(
    {id, type: 'loads', occurredAt: updatedAt, loadId: id, title: reference, details, load},
    load.status,
  );
});

/** Newest first. */
export const selectCachedRecords = createSelector(
  [selectCaches, selectSortedLoads],
  (caches, loads) => {
    const messageRecords = Object.values(caches)
      .flatMap(cache => Object.values(cache.messagesById))
      .filter(message => !message.deleted)
      .flatMap(message => listMessageRecords(message));
    return [...messageRecords, ...loads.map(load => buildLoadRecord(load))].sort(
      (first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
    );
  },
);
