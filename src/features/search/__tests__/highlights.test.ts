import fc from 'fast-check';

import {
  cutSnippet,
  foldForMatching,
  highlightField,
  highlightTerms,
  splitSegments,
} from '../services/highlights';

const PROPERTY_OPTIONS = {seed: 4471, numRuns: 200};
const texts = fc.string({
  unit: fc.constantFrom(
    'a',
    'B',
    'é',
    'e\u0301',
    'ﬁ',
    'İ',
    '🚚',
    '👍🏽',
    '4',
    '-',
    ' ',
    '\n',
    'word ',
  ),
  size: 'medium',
});
const termLists = fc.array(fc.constantFrom('a', 'ab', 'e', 'f', 'i', '44', '🚚', 'd w'));

function listHighlightedParts({text, highlights}) {
  return highlights.map(({start, end}) => text.slice(start, end));
}

test.each([
  ['José is here', 'JOSE', ['José']],
  ['Jose\u0301 is here', 'josé', ['Jose\u0301']],
  ['🚚 DR-1001 left', 'dr1001', ['DR-1001']],
  ['a flat\n  tire', 'flat tire', ['flat\n  tire']],
  ['pod, POD', 'pod', ['pod', 'POD']],
])('highlights %j for %s', (text, term, expectedParts) => {
  expect(listHighlightedParts(highlightTerms(text, [foldForMatching(term)]))).toEqual(
    expectedParts,
  );
});

test('merges overlapping matches', () => {
  expect(listHighlightedParts(highlightTerms('chassis', ['chas', 'assis']))).toEqual(['chassis']);
});

test('the segments of a highlighted text join to that text', () => {
  fc.assert(
    fc.property(texts, termLists, (text, terms) => {
      const segments = splitSegments(highlightTerms(text, terms));

      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no segment of a snippet holds half of a surrogate pair', () => {
  fc.assert(
    fc.property(texts, termLists, (text, terms) => {
      const segments = splitSegments(cutSnippet(highlightTerms(text, terms)));

      expect(segments.filter(segment => /\p{Surrogate}/u.test(segment.text))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a snippet highlights the match, whatever surrounds it', () => {
  fc.assert(
    fc.property(texts, texts, (prefix, suffix) => {
      const snippet = cutSnippet(highlightTerms(`${prefix}Muñoz${suffix}`, ['munoz']));

      expect(listHighlightedParts(snippet)).toEqual(['Muñoz']);
    }),
    PROPERTY_OPTIONS,
  );
});

test('cuts a long text on both sides of its match', () => {
  const padding = 'word '.repeat(400);

  const {text} = cutSnippet(highlightTerms(`${padding}reefer ${padding}`, ['reefer']));

  expect(text).toMatch(/^….{1,50}reefer.{1,110}…$/);
});

test.each([
  ['4471', 'tghu8804471', 'TGHU 880447 1', ['447 1']],
  ['edison', 'Newark-Edison', 'Newark → Edison', ['Edison']],
  ['newark', 'Newark Foods', 'Newark Foods', ['Newark']],
  ['foods', 'Newark-Edison', 'Newark → Edison', []],
])('the highlights of %s follow %s to its formatted text', (term, field, formatted, expected) => {
  const details = highlightTerms('tghu8804471 · Newark-Edison · Newark Foods', [term]);

  const {text, highlights} = highlightField(details, field, formatted);

  expect(highlights.map(({start, end}) => text.slice(start, end))).toEqual(expected);
});
