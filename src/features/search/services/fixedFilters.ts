import {FILE_KIND_LABELS} from '@features/files';
import {matchesQuery} from '@shared/utils/text';

import type {PickedFilter} from '../types';
import {isDayFilterName, listDayFilters, listPeriodFilters, type DayFilterName} from './dates';
import {TOGGLE_FILTERS} from './pickedFilters';

function buildFilters(name: 'kind' | 'status', labels: Record<string, string>): PickedFilter[] {
  return Object.entries(labels).map(([value, label]) => ({name, value, label}));
}

export const KIND_FILTERS = buildFilters('kind', FILE_KIND_LABELS);

export const LOAD_STATUS_FILTERS = buildFilters('status', {
  stuck: 'Stuck',
  at_risk: 'At risk',
  moving: 'Moving',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
});

export const ACTION_STATUS_FILTERS = buildFilters('status', {
  needs_approval: 'Needs approval',
  done: 'Done',
  failed: 'Failed, rejected or withdrawn',
});

/** Lists the values that match `query`, for a filter whose values are not records. */
export function listFixedFilters(
  name: DayFilterName | 'date' | 'kind' | 'status' | 'has' | 'is',
  query: string,
): PickedFilter[] {
  if (name === 'date') {
    return listPeriodFilters(query);
  }
  if (isDayFilterName(name)) {
    return listDayFilters(name, query);
  }
  const filters = {
    kind: KIND_FILTERS,
    status: [...LOAD_STATUS_FILTERS, ...ACTION_STATUS_FILTERS],
    has: [TOGGLE_FILTERS.has],
    is: [TOGGLE_FILTERS.is],
  }[name];
  return filters.filter(filter => matchesQuery(filter.label, query));
}
