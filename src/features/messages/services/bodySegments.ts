import {findPhoneNumbersInText} from 'libphonenumber-js';
import {find as findLinks} from 'linkifyjs';

import {getFirstName} from '@features/conversations';
import type {TextRange} from '@features/loads';
import {foldText} from '@shared/utils/text';

type SegmentStyle =
  {kind: 'text'} | {kind: 'mention'} | {kind: 'load'} | {kind: 'link'; url: string};

export type BodySegment = SegmentStyle & {text: string};

interface BodyMatch extends TextRange {
  style: SegmentStyle;
}

const OPENABLE_URL = /^(https?|mailto):/i;
const MENTION_START = /\B@/g;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Each matches the end of the text that precedes a number. */
const PHONE_LABEL = /\b(call|cell|dial|mobile|phone|tel|text)\b[^\d.\n]{0,24}$/i;
const REFERENCE_LABEL =
  /\b(appt|bol|booking|chassis|container|invoice|load|order|pick ?up|pin|po|pu|ref|reference|release|seal)\b(\s|[#:.]|number|num|no|is){0,12}$/i;

function findLinkMatches(body: string): BodyMatch[] {
  return findLinks(body, {defaultProtocol: 'https'})
    .filter(link => OPENABLE_URL.test(link.href))
    .map(({start, end, href}) => ({start, end, style: {kind: 'link', url: href}}));
}

/** Freight references often have ten digits too, so bare digits need a word such as "call". */
function findPhoneMatches(body: string): BodyMatch[] {
  return findPhoneNumbersInText(body, 'US')
    .filter(({startsAt, endsAt}) => {
      const precedingText = body.slice(0, startsAt);
      const isFormatted = /^\+|\d\D+\d+\D+\d/.test(body.slice(startsAt, endsAt));
      return (
        !REFERENCE_LABEL.test(precedingText) && (isFormatted || PHONE_LABEL.test(precedingText))
      );
    })
    .map(({startsAt, endsAt, number}) => ({
      start: startsAt,
      end: endsAt,
      style: {kind: 'link', url: `tel:${number.number}`},
    }));
}

export function findMentionMatches(body: string, names: string[]): BodyMatch[] {
  const aliases = [...names, ...names.map(getFirstName)].sort(
    (first, second) => second.length - first.length,
  );
  return Array.from(body.matchAll(MENTION_START)).flatMap(({index: start}) => {
    const followingText = body.slice(start + 1);
    const alias = aliases.find(
      name =>
        foldText(followingText.slice(0, name.length)) === foldText(name) &&
        !WORD_CHARACTER.test(followingText.charAt(name.length)),
    );
    return alias ? [{start, end: start + 1 + alias.length, style: {kind: 'mention'}}] : [];
  });
}

/** Splits `body` into segments whose texts add up to it. Of overlapping matches, the first wins. */
export function splitBody(
  body: string,
  mentionNames: string[],
  loadRanges: TextRange[] = [],
): BodySegment[] {
  const matches = [
    ...findLinkMatches(body),
    ...loadRanges.map((range): BodyMatch => ({...range, style: {kind: 'load'}})),
    ...findPhoneMatches(body),
    ...findMentionMatches(body, mentionNames),
  ].sort((first, second) => first.start - second.start);

  const segments: BodySegment[] = [];
  let offset = 0;
  for (const {start, end, style} of matches) {
    if (start >= offset) {
      segments.push({kind: 'text', text: body.slice(offset, start)});
      segments.push({...style, text: body.slice(start, end)});
      offset = end;
    }
  }
  segments.push({kind: 'text', text: body.slice(offset)});
  return segments.filter(segment => segment.text);
}
