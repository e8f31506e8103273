import {useState} from 'react';

import {useDebouncedValue} from '@shared/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 200;
const MAX_QUERY_LENGTH = 200;

/** Returns the text to send for `query`, once typing pauses. */
export function useRequestQuery(query: string): string {
  return useDebouncedValue(query.trim().slice(0, MAX_QUERY_LENGTH), SEARCH_DELAY_MS);
}

/** Holds a search field's text. `requestQuery` follows it once typing pauses. */
export function useSearchQuery() {
  const [query, setQuery] = useState('');
  const requestQuery = useRequestQuery(query);

  return {query, setQuery, requestQuery};
}
