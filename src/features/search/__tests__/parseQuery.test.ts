import fc from 'fast-check';

import {findOpenFilter, isSearchable, parseQuery} from '../services/parseQuery';
import {serializeFilters} from '../services/pickedFilters';

const PROPERTY_OPTIONS = {seed: 4471, numRuns: 300};
const queryTexts = fc.string({
  unit: fc.constantFrom('from:', 'IN:', 'on:', '-', '"', '“', ' ', '\n', ':', 'pod', '4471', '🚚'),
});

test('separates words, phrases, exclusions and filters', () => {
  expect(parseQuery('chassis “flat tire” -split From:"Maria Chen" -in: yard')).toEqual({
    terms: ['chassis', 'flat tire'],
    excludedTerms: ['split'],
    filters: [
      {name: 'from', value: 'Maria Chen', isNegated: false},
      {name: 'in', value: 'yard', isNegated: true},
    ],
  });
});

test.each(['2:30', 'pin:4471', 'DR-1001', '-10', '-18°C'])('reads %s as a word', text => {
  expect(parseQuery(text).terms).toEqual([text]);
});

test('does not take the next filter as the value of an empty one', () => {
  expect(parseQuery('from: in:yard').filters).toMatchObject([{name: 'in', value: 'yard'}]);
});

test.each(['', '  ', 'from:', '-split', '""'])('"%s" is not searchable', text => {
  expect(isSearchable({text, filters: [], type: 'messages'})).toBe(false);
});

test.each([
  ['pod from:', {name: 'from', value: '', startIndex: 4}],
  ['pod from:ma', {name: 'from', value: 'ma', startIndex: 4}],
  ['from:"Maria C', {name: 'from', value: 'Maria C', startIndex: 0}],
])('finds the open filter in %s', (text, expectedFilter) => {
  expect(findOpenFilter(text)).toEqual(expectedFilter);
});

test.each(['pod', 'from:maria ', 'from:"Maria Chen"', '-from:ma', '"sent from:'])(
  'finds no open filter in "%s"',
  text => {
    expect(findOpenFilter(text)).toBeUndefined();
  },
);

test('no text produces an empty term or filter value', () => {
  fc.assert(
    fc.property(queryTexts, text => {
      const {terms, excludedTerms, filters} = parseQuery(text);

      expect([...terms, ...excludedTerms, ...filters.map(({value}) => value)]).not.toContain('');
    }),
    PROPERTY_OPTIONS,
  );
});

test('cutting off an open filter keeps every term', () => {
  fc.assert(
    fc.property(queryTexts, text => {
      const remainingText = text.slice(0, findOpenFilter(text)?.startIndex);

      expect(parseQuery(remainingText).terms).toEqual(parseQuery(text).terms);
    }),
    PROPERTY_OPTIONS,
  );
});

test('serialized filters parse to the same values', () => {
  const filters = fc.record({
    name: fc.constantFrom('from', 'in', 'load'),
    value: fc.stringMatching(/^\w[\w :-]*\w$/),
  });

  fc.assert(
    fc.property(fc.array(filters), expectedFilters => {
      expect(parseQuery(serializeFilters(expectedFilters)).filters).toMatchObject(expectedFilters);
    }),
    PROPERTY_OPTIONS,
  );
});
