import type {SearchCounts, SearchType} from '@core/api/generated';

interface TypeLabels {
  title: string;
  shortTitle: string;
  singular: string;
}

export const SEARCH_TYPES: SearchType[] = ['messages', 'files', 'loads', 'actions'];

export const TYPE_LABELS: Record<SearchType, TypeLabels> = {
  messages: {title: 'Messages', shortTitle: 'Messages', singular: 'message'},
  files: {title: 'Files', shortTitle: 'Files', singular: 'file'},
  loads: {title: 'Loads', shortTitle: 'Loads', singular: 'load'},
  actions: {title: 'Operator actions', shortTitle: 'Actions', singular: 'operator action'},
};

/** "6", "99+" */
export function formatResultCount(counts: SearchCounts, type: SearchType): string {
  return counts[type] < counts.maxCount ? String(counts[type]) : `${counts.maxCount - 1}+`;
}

/** "1 file", "99+ messages" */
export function describeResultCount(
  counts: SearchCounts,
  type: SearchType,
  singular = TYPE_LABELS[type].singular,
): string {
  return `${formatResultCount(counts, type)} ${singular}${counts[type] === 1 ? '' : 's'}`;
}
