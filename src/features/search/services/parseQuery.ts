import type {FilterName, QueryFilter, SearchCriteria} from '../types';

interface ParsedQuery {
  /** Words and quoted phrases. */
  terms: string[];
  excludedTerms: string[];
  filters: QueryFilter[];
}

/** A filter whose value is still being typed. */
export interface OpenFilter extends QueryFilter {
  startIndex: number;
}

const FILTER_NAMES = 'from|in|load|customer|kind|status|has|is|before|after|on';
/** Captures a minus sign, a filter name and a value. A quoted value may lack its closing quote. */
const TOKEN_PATTERN = new RegExp(
  `(?=\\S)(-?)(?:(${FILTER_NAMES}): *)?("[^"]*"?|(?!(?:${FILTER_NAMES}):)\\S+)?`,
  'gi',
);
/** A reefer setting such as `-10` or `-18C`, whose minus sign excludes nothing. */
const NEGATIVE_TEMPERATURE = /^-\d{1,2}(\.\d)?°?[fc]?[.,]?$/i;

function listTokens(text: string) {
  return Array.from(text.replace(/[“”„«»]/g, '"').matchAll(TOKEN_PATTERN), match => {
    const [token, minusSign, name, value = ''] = match;
    const isTemperature = NEGATIVE_TEMPERATURE.test(token);
    return {
      name: name?.toLowerCase() as FilterName | undefined,
      value: isTemperature ? token : value.replace(/^"|"$/g, '').trim(),
      isNegated: minusSign !== '' && !isTemperature,
      isOpen: match.index + token.length === text.length && !/^".*"$/.test(value),
      startIndex: match.index,
    };
  });
}

/** Reads the server's query syntax, for offline search. No input is a syntax error. */
export function parseQuery(text: string): ParsedQuery {
  const query: ParsedQuery = {terms: [], excludedTerms: [], filters: []};
  for (const {name, value, isNegated} of listTokens(text).filter(token => token.value)) {
    if (name) {
      query.filters.push({name, value, isNegated});
    } else {
      (isNegated ? query.excludedTerms : query.terms).push(value);
    }
  }
  return query;
}

/** A negated filter is not returned, because a chip cannot replace it. */
export function findOpenFilter(text: string): OpenFilter | undefined {
  const token = listTokens(text).pop();
  return token?.name && token.isOpen && !token.isNegated
    ? {name: token.name, value: token.value, startIndex: token.startIndex}
    : undefined;
}

export function isSearchable({text, filters}: SearchCriteria): boolean {
  const query = parseQuery(text);
  return query.terms.length + query.filters.length + filters.length > 0;
}
