import moment from 'moment';

import type {SearchType} from '@core/api/generated';

import type {PickedFilter, QueryFilter} from '../types';
import {formatIsoDate, isDayFilterName} from './dates';

export type ChipName =
  'from' | 'in' | 'load' | 'customer' | 'kind' | 'status' | 'date' | 'has' | 'is';

export const CHIP_LABELS: Record<ChipName, string> = {
  from: 'From',
  in: 'In',
  load: 'Load',
  customer: 'Customer',
  kind: 'Kind',
  status: 'Status',
  date: 'Date',
  has: 'Has file',
  is: 'Threads',
};

export const CHIP_NAMES_BY_TYPE: Record<SearchType, ChipName[]> = {
  messages: ['from', 'in', 'load', 'customer', 'date', 'has', 'is'],
  files: ['from', 'in', 'load', 'kind', 'date', 'customer'],
  loads: ['status', 'customer', 'date'],
  actions: ['from', 'in', 'load', 'status', 'date', 'customer'],
};

/** The filters that have one possible value, and therefore no picker. */
export const TOGGLE_FILTERS: Record<'has' | 'is', PickedFilter> = {
  has: {name: 'has', value: 'file', label: CHIP_LABELS.has},
  is: {name: 'is', value: 'thread', label: CHIP_LABELS.is},
};

export function getChipName({name}: PickedFilter): ChipName {
  return name === 'month' || name === 'pastDays' || isDayFilterName(name) ? 'date' : name;
}

export function getFilterKey({name, value}: PickedFilter): string {
  return `${name}:${value}`;
}

/** "From Maria Chen", "In dispatch", "DR-1001" */
export function describeFilter({name, label}: PickedFilter): string {
  return name === 'from' || name === 'in' ? `${CHIP_LABELS[name]} ${label}` : label;
}

/** Replaces a period with `after:` and `before:`, which exclude the days that they name. */
export function expandFilter({name, value}: PickedFilter): QueryFilter[] {
  switch (name) {
    case 'pastDays':
      return [{name: 'after', value: formatIsoDate(moment().subtract(value, 'days'))}];
    case 'month':
      return [
        {name: 'after', value: formatIsoDate(moment(value).subtract(1, 'day'))},
        {name: 'before', value: formatIsoDate(moment(value).add(1, 'month'))},
      ];
    default:
      return [{name, value}];
  }
}

/** Returns the `filters` parameter of a search request. */
export function serializeFilters(filters: PickedFilter[]): string {
  return filters
    .flatMap(expandFilter)
    .map(({name, value}) => `${name}:"${value}"`)
    .join(' ');
}
