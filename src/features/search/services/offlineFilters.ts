import type {Moment} from 'moment';

import {selectCurrentUser} from '@features/auth';
import {
  selectConversation,
  selectConversationTitle,
  selectMemberName,
} from '@features/conversations';
import {selectLoad} from '@features/loads';
import {foldText} from '@shared/utils/text';
import type {RootState} from '@store/types';

import type {CachedRecord} from '../state/cachedRecords';
import type {FilterName, QueryFilter} from '../types';
import {isDayFilterName, parseDay, type DayFilterName} from './dates';

type RecordPredicate = (record: CachedRecord) => boolean;

/** A picked filter matches `id`. A typed filter matches part of one of `names`. */
interface FilterValue {
  id: string;
  names: (string | null | undefined)[];
}

function listKeywordValues(...keywords: (string | false | undefined)[]): FilterValue[] {
  return keywords.flatMap(keyword => (keyword ? {id: keyword, names: [keyword]} : []));
}

function listPersonIds({message, load, action}: CachedRecord): string[] {
  const ids = [message?.authorId, action?.requestedBy, load?.dispatcherId, load?.driverId];
  return ids.filter(id => typeof id === 'string');
}

function listFilterValues(
  state: RootState,
  record: CachedRecord,
  name: Exclude<FilterName, DayFilterName>,
): FilterValue[] {
  const {message, file, action, loadId} = record;
  const load = selectLoad(state, loadId);
  const files = file ? [file] : (message?.files ?? []);

  switch (name) {
    case 'from':
      return listPersonIds(record).map(id => ({id, names: [selectMemberName(state, id)]}));
    case 'in': {
      const conversation = selectConversation(state, message?.conversationId);
      return conversation
        ? [{id: conversation.id, names: [selectConversationTitle(state, conversation)]}]
        : [];
    }
    case 'load':
      return loadId ? [{id: loadId, names: [load?.reference, load?.container]}] : [];
    case 'customer':
      return load ? [{id: load.customerId, names: [load.customerName]}] : [];
    case 'kind':
      return listKeywordValues(...files.map(({kind}) => kind));
    case 'status':
      return record.load
        ? listKeywordValues(record.load.status, record.load.atRisk && 'at_risk')
        : listKeywordValues(action?.result, action?.result === 'needs_approval' && 'pending');
    case 'has':
      return listKeywordValues(files.length > 0 && 'file');
    case 'is':
      return listKeywordValues(Boolean(message?.parentId || message?.replyCount) && 'thread');
  }
}

function compactName(name: string): string {
  return foldText(name).replace(/[-_#@ ]/g, '');
}

function createDayPredicate(name: DayFilterName, day: Moment | undefined): RecordPredicate {
  if (!day) {
    return () => false;
  }
  const startTime = day.startOf('day').valueOf();
  const endTime = day.endOf('day').valueOf();
  return record => {
    const time = Date.parse(record.occurredAt);
    return {
      before: time < startTime,
      on: time >= startTime && time <= endTime,
      after: time > endTime,
    }[name];
  };
}

export function createPickedPredicate(
  state: RootState,
  {name, value}: QueryFilter,
): RecordPredicate {
  return isDayFilterName(name)
    ? createDayPredicate(name, parseDay(value))
    : record => listFilterValues(state, record, name).some(({id}) => id === value);
}

function createNamePredicate(
  state: RootState,
  {name, value}: QueryFilter,
  rangeStart: Moment | undefined,
): RecordPredicate {
  const typedName = compactName(value);
  if (isDayFilterName(name)) {
    return createDayPredicate(name, parseDay(value, name === 'before' ? rangeStart : undefined));
  }
  if (name === 'from' && typedName === 'me') {
    return createPickedPredicate(state, {name, value: selectCurrentUser(state)?.id ?? ''});
  }
  return record =>
    listFilterValues(state, record, name)
      .flatMap(({names}) => names)
      .some(fullName => fullName && compactName(fullName).includes(typedName));
}

export function createTypedPredicates(state: RootState, filters: QueryFilter[]): RecordPredicate[] {
  const afterFilter = filters.find(filter => filter.name === 'after');
  const rangeStart = afterFilter && parseDay(afterFilter.value);
  return filters.map(filter => {
    const isMatch = createNamePredicate(state, filter, rangeStart);
    return filter.isNegated ? record => !isMatch(record) : isMatch;
  });
}
