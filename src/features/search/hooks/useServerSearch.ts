import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo} from 'react';

import {useCountSearchResultsQuery, useListSearchSuggestionsQuery} from '@core/api/generated';
import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';

import {isSearchable} from '../services/parseQuery';
import {serializeFilters} from '../services/pickedFilters';
import {isInvalidQueryError, useSearchRecordPagesInfiniteQuery} from '../services/searchApi';
import type {SearchCriteria, SearchResults} from '../types';
import {useRetainedValue} from './useRetainedValue';

const SEARCH_DELAY_MS = 120;

/** Returns the request's parameters once typing pauses, and undefined for an empty search. */
function useDebouncedParams(criteria: SearchCriteria) {
  const isEnabled = isSearchable(criteria);
  const q = criteria.text.trim();
  const filters = serializeFilters(criteria.filters) || undefined;
  const params = useMemo(() => (isEnabled ? {q, filters} : undefined), [isEnabled, q, filters]);
  const debouncedParams = useDebouncedValue(params, SEARCH_DELAY_MS);

  return params && debouncedParams;
}

/**
 * Each response is cached under its own parameters, so a late one cannot replace newer results.
 * The previous results stay until the next ones arrive.
 */
export function useServerSearch(criteria: SearchCriteria): SearchResults & {isCurrent: boolean} {
  const navigation = useNavigation();
  const params = useDebouncedParams(criteria);
  const {type} = criteria;
  const hasNameMatches = params !== undefined && type === 'messages' && !params.filters;

  const pageQuery = useSearchRecordPagesInfiniteQuery(params ? {...params, type} : skipToken);
  const countQuery = useCountSearchResultsQuery(params ?? skipToken);
  const nameQuery = useListSearchSuggestionsQuery(hasNameMatches ? {q: params.q} : skipToken);

  // A failed refetch leaves the results in place.
  const error = pageQuery.isError && !pageQuery.currentData ? pageQuery.error : undefined;
  const outcome = useRetainedValue(pageQuery.currentData ?? error, params && type);
  const pages = outcome && 'pages' in outcome ? outcome.pages : undefined;
  const isRetrying = pageQuery.isFetching && !isInvalidQueryError(outcome);
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const counts = useRetainedValue(countQuery.currentData, params && countQuery.isError);
  const nameMatches = useRetainedValue(nameQuery.currentData, hasNameMatches && !nameQuery.isError);

  function refreshResults() {
    const startedQueries = [pageQuery, countQuery, nameQuery].filter(
      query => !query.isUninitialized,
    );
    return Promise.all(startedQueries.map(query => query.refetch()));
  }

  // A result may have been edited or deleted on the screen that it opened.
  useEffect(() => navigation.addListener('focus', refreshResults));

  return {
    items,
    counts,
    nameMatches,
    correctedQuery: pages?.[0].correctedQuery,
    error: pages || isRetrying ? undefined : outcome,
    isCurrent: pageQuery.currentData !== undefined,
    nextPage:
      pageQuery.currentData && pageQuery.hasNextPage
        ? {
            isLoading: pageQuery.isFetchingNextPage,
            hasError: pageQuery.isFetchNextPageError,
            fetch: pageQuery.fetchNextPage,
          }
        : undefined,
    refreshResults,
  };
}
