import {useState} from 'react';

import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 200;

/** Holds a search field's text. `requestQuery` follows it once typing pauses. */
export function useSearchQuery() {
  const [query, setQuery] = useState('');
  const requestQuery = useDebouncedValue(query.trim().slice(0, MAX_QUERY_LENGTH), SEARCH_DELAY_MS);

  return {query, setQuery, requestQuery};
}
