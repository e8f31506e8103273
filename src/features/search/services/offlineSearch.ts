import type {
  Message,
  SearchCounts,
  SearchResult,
  SearchSource,
  SearchType,
} from '@core/api/generated';
import {
  selectConversation,
  selectConversationTitle,
  selectMemberName,
} from '@features/conversations';
import {selectLoad} from '@features/loads';
import type {RootState} from '@store/types';

import {selectCachedRecords, type CachedRecord} from '../state/cachedRecords';
import type {SearchCriteria} from '../types';
import {cutSnippet, foldForMatching, highlightTerms} from './highlights';
import {createPickedPredicate, createTypedPredicates} from './offlineFilters';
import {parseQuery} from './parseQuery';
import {expandFilter} from './pickedFilters';

const MAX_RESULT_COUNT = 100;

function buildSource(state: RootState, message: Message): SearchSource {
  const conversation = selectConversation(state, message.conversationId);
  return {
    messageId: message.id,
    sequence: message.sequence,
    parentId: message.parentId,
    replyCount: message.replyCount,
    authorId: message.authorId,
    authorKind: message.authorKind,
    authorName: selectMemberName(state, message.authorId),
    conversationId: message.conversationId,
    conversationKind: conversation?.kind ?? 'channel',
    conversationVisibility: conversation?.visibility ?? 'public',
    conversationName: conversation ? selectConversationTitle(state, conversation) : 'a channel',
  };
}

function buildResult(state: RootState, record: CachedRecord, terms: string[]): SearchResult {
  const {id, type, occurredAt, loadId, file, load, action, message, title, details} = record;
  const source = message && buildSource(state, message);
  return {
    id,
    type,
    occurredAt,
    loadId,
    file,
    load,
    action,
    source,
    title: title ? highlightTerms(title, terms) : {text: source?.authorName ?? '', highlights: []},
    snippet: details ? cutSnippet(highlightTerms(details, terms)) : null,
    pageNumber: null,
    loadReference: selectLoad(state, loadId)?.reference ?? null,
  };
}

/** Matches the cached records by substring, and returns the newest MAX_RESULT_COUNT of a type. */
export function searchCachedRecords(
  state: RootState,
  criteria: SearchCriteria,
): {items: SearchResult[]; counts: SearchCounts} {
  const query = parseQuery(criteria.text);
  const terms = query.terms.map(foldForMatching);
  const excludedTerms = query.excludedTerms.map(foldForMatching).filter(Boolean);
  const predicates = [
    ...createTypedPredicates(state, query.filters),
    ...criteria.filters.flatMap(expandFilter).map(filter => createPickedPredicate(state, filter)),
  ];
  const matches = selectCachedRecords(state).filter(
    record =>
      terms.every(term => record.foldedText.includes(term)) &&
      !excludedTerms.some(term => record.foldedText.includes(term)) &&
      predicates.every(isMatch => isMatch(record)),
  );
  const listMatches = (type: SearchType) =>
    matches.filter(record => record.type === type).slice(0, MAX_RESULT_COUNT);

  return {
    items: listMatches(criteria.type).map(record => buildResult(state, record, terms)),
    counts: {
      messages: listMatches('messages').length,
      files: listMatches('files').length,
      loads: listMatches('loads').length,
      actions: listMatches('actions').length,
      maxCount: MAX_RESULT_COUNT,
    },
  };
}
