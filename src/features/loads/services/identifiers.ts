/** Finds the load references and container numbers in a text, however they are spelled. */
import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Load} from '@core/api/generated';
import {foldText} from '@shared/utils/text';

const WORD = /[\p{L}\p{N}]+/gu;
const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;
const WORD_SEPARATOR = /^[ \u00a0\u2010-\u2015_.#/-]{1,3}$/;
const CONTAINER_KEY = /^[a-z]{3}u\d{7}$/;
const MAX_WORD_COUNT = 4;
/** A shorter reference would match ordinary words and numbers. */
const MIN_KEY_LENGTH = 4;

export interface LoadIndex {
  loadIdsByKey: Map<string, string>;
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

export function buildLoadIndex(loadIdsByKey: Record<string, string>): LoadIndex {
  const prefixedKeys = Object.keys(loadIdsByKey).filter(key => /^[a-z]+\d+$/.test(key));
  return {
    loadIdsByKey: new Map(Object.entries(loadIdsByKey)),
    referenceFormats: new Set(prefixedKeys.map(getFormat)),
  };
}

function isIdentifier(text: string, {loadIdsByKey, referenceFormats}: LoadIndex): boolean {
  if (!/\d/.test(text)) {
    return false;
  }
  const key = buildMatchKey(text);
  // With a space, an unknown reference is more likely other text, such as "Terminal Dr 2400".
  const hasReferenceFormat = !/\s/.test(text) && referenceFormats.has(getFormat(key));
  return (
    key.length >= MIN_KEY_LENGTH &&
    (loadIdsByKey.has(key) || CONTAINER_KEY.test(key) || hasReferenceFormat)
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
