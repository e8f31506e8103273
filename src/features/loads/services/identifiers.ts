/** Finds the load references and container numbers in a text, however they are spelled. */
import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Load} from '@core/api/generated';
import {foldText} from '@shared/utils/text';

import {isOpen} from './deadlines';

const WORD = /[\p{L}\p{N}]+/gu;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;
const WORD_SEPARATOR = /^[ \u00a0\u2010-\u2015_.#/-]{1,3}$/;
const CONTAINER_KEY = /^[a-z]{3}u\d{7}$/;
const PREFIXED_NUMBER_KEY = /^[a-z]+\d+$/;
const MAX_WORD_COUNT = 4;
/** A shorter reference would match ordinary words and numbers. */
const MIN_KEY_LENGTH = 4;

export interface LoadIndex {
  /** The match keys of references, and of containers that `CONTAINER_KEY` does not match. */
  keys: Set<string>;
  /** Recognizes the references of loads that are too old to be cached. */
  referenceFormats: Set<string>;
}

export interface TextRange {
  start: number;
  end: number;
}

/** Removes letter case, accents, spacing and punctuation, as the server does. */
export function buildMatchKey(text: string): string {
  return foldText(text).replace(NON_ALPHANUMERIC, '');
}

export const getMatchKeys = weakMapMemoize((load: Load) => ({
  reference: buildMatchKey(load.reference),
  container: buildMatchKey(load.container),
  lane: buildMatchKey(load.lane),
  customerName: buildMatchKey(load.customerName ?? ''),
}));

function getFormat(key: string): string {
  return key.replace(/\d/g, '0');
}

const getIndexEntry = weakMapMemoize((load: Load) => {
  const reference = buildMatchKey(load.reference);
  const format = PREFIXED_NUMBER_KEY.test(reference) ? getFormat(reference) : null;
  return {reference, container: buildMatchKey(load.container), format};
});

export function buildLoadIndex(loads: Iterable<Load>): LoadIndex {
  const loadIndex: LoadIndex = {keys: new Set(), referenceFormats: new Set()};
  for (const load of loads) {
    const {reference, container, format} = getIndexEntry(load);
    loadIndex.keys.add(reference);
    if (!CONTAINER_KEY.test(container)) {
      loadIndex.keys.add(container);
    }
    if (format) {
      loadIndex.referenceFormats.add(format);
    }
  }
  return loadIndex;
}

/** A container is reused, so its open load is preferred to its closed ones. */
export function findLoadByKey(loads: Load[], key: string): Load | undefined {
  const matchingLoads = loads.filter(load => {
    const {reference, container} = getIndexEntry(load);
    return reference === key || container === key;
  });
  return matchingLoads.find(isOpen) ?? matchingLoads[0];
}

function isIdentifier(text: string, {keys, referenceFormats}: LoadIndex): boolean {
  if (!/\d/.test(text)) {
    return false;
  }
  const key = buildMatchKey(text);
  // With a space, an unknown reference is more likely other text, such as "Terminal Dr 2400".
  const hasReferenceFormat = !/\s/.test(text) && referenceFormats.has(getFormat(key));
  return (
    key.length >= MIN_KEY_LENGTH && (keys.has(key) || CONTAINER_KEY.test(key) || hasReferenceFormat)
  );
}

/** Returns the ranges that start with the first of `words` and end with a word, longest first. */
function listCandidates(text: string, [firstWord, ...nextWords]: TextRange[]): TextRange[] {
  const candidates = [firstWord];
  for (const {start, end} of nextWords) {
    if (!WORD_SEPARATOR.test(text.slice(candidates[0].end, start))) {
      break;
    }
    candidates.unshift({start: firstWord.start, end});
  }
  return candidates;
}

/** The ranges are ordered and do not overlap. */
export function findLoadIdentifiers(text: string, loadIndex: LoadIndex): TextRange[] {
  const words = Array.from(text.matchAll(WORD), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const ranges: TextRange[] = [];

  words.forEach((word, index) => {
    const range = listCandidates(text, words.slice(index, index + MAX_WORD_COUNT)).find(
      ({start, end}) => isIdentifier(text.slice(start, end), loadIndex),
    );
    if (range && word.start >= (ranges.at(-1)?.end ?? 0)) {
      ranges.push(range);
    }
  });
  return ranges;
}
