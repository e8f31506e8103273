import type {SearchCounts, SearchResult, SearchSuggestions, SearchType} from '@core/api/generated';

export type FilterName =
  | 'from'
  | 'in'
  | 'load'
  | 'customer'
  | 'kind'
  | 'status'
  | 'has'
  | 'is'
  | 'before'
  | 'after'
  | 'on';

/** One `name:value` of the query syntax. */
export interface QueryFilter {
  name: FilterName;
  value: string;
  isNegated?: boolean;
}

/** A filter that is shown as a chip. Its `value` can be an id, so only `label` is displayed. */
export interface PickedFilter {
  /** `month` and `pastDays` stand for `after:` and `before:` filters. */
  name: FilterName | 'month' | 'pastDays';
  value: string;
  label: string;
}

export interface SearchCriteria {
  text: string;
  filters: PickedFilter[];
  type: SearchType;
}

export interface SearchResults {
  /** Undefined before the first response and after an error. */
  items?: SearchResult[];
  counts?: SearchCounts;
  /** The channels and people that the text names. */
  nameMatches?: SearchSuggestions;
  correctedQuery?: string | null;
  error?: unknown;
  nextPage?: {isLoading: boolean; hasError: boolean; fetch: () => void};
  refreshResults: () => unknown;
}
