import {weakMapMemoize} from '@reduxjs/toolkit';

import {selectIsOffline} from '@core/realtime/connectionSlice';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {searchCachedRecords} from '../services/offlineSearch';
import {isSearchable} from '../services/parseQuery';
import type {SearchCriteria, SearchResults} from '../types';
import {useServerSearch} from './useServerSearch';

const searchCachedRecordsMemoized = weakMapMemoize(searchCachedRecords);

/** Offline, searches the cache, unless the server had already answered for `criteria`. */
export function useSearchResults(criteria: SearchCriteria): SearchResults {
  const serverResults = useServerSearch(criteria);
  const isOffline = useAppSelector(selectIsOffline);
  const usesCache = isOffline && !serverResults.isCurrent && isSearchable(criteria);
  const cachedResults = useAppSelector(state =>
    usesCache ? searchCachedRecordsMemoized(state, criteria) : undefined,
  );

  return cachedResults
    ? {...cachedResults, refreshResults: serverResults.refreshResults}
    : serverResults;
}
