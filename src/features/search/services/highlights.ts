import type {Highlight, HighlightedText} from '@core/api/generated';
import {foldText} from '@shared/utils/text';

interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

const SNIPPET_LENGTH = 140;
const SNIPPET_LEAD_LENGTH = 40;
/** A run of whitespace, or one code point with its combining accents. */
const CHARACTER_PATTERN = /(\s+)|\S[\u0300-\u036f]*/gu;

/** Also drops dashes, so that `dr1001` matches `DR-1001`. */
export function foldForMatching(text: string): string {
  return foldText(text).replace(/[-–—]/g, '');
}

/** `sourceRanges[index]` is the part of `text` that `foldedText[index]` comes from. */
function foldWithRanges(text: string) {
  let foldedText = '';
  const sourceRanges: Highlight[] = [];
  for (const match of text.matchAll(CHARACTER_PATTERN)) {
    const [character, whitespace] = match;
    foldedText += whitespace ? ' ' : foldForMatching(character);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({start: match.index, end: match.index + character.length});
    }
  }
  return {foldedText, sourceRanges};
}

function mergeRanges(ranges: Highlight[]): Highlight[] {
  const mergedRanges: Highlight[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = mergedRanges.at(-1);
    if (previous && range.start <= previous.end) {
      previous.end = Math.max(previous.end, range.end);
    } else {
      mergedRanges.push({...range});
    }
  }
  return mergedRanges;
}

/** Highlights every occurrence of `foldedTerms`, which come from `foldForMatching`. */
export function highlightTerms(text: string, foldedTerms: string[]): HighlightedText {
  const {foldedText, sourceRanges} = foldWithRanges(text);
  const ranges: Highlight[] = [];
  for (const term of foldedTerms.filter(Boolean)) {
    let index = foldedText.indexOf(term);
    while (index >= 0) {
      ranges.push({
        start: sourceRanges[index].start,
        end: sourceRanges[index + term.length - 1].end,
      });
      index = foldedText.indexOf(term, index + 1);
    }
  }
  return {text, highlights: mergeRanges(ranges)};
}

/** Cuts a long text, at spaces, to the part around its first highlight. */
export function cutSnippet({text, highlights}: HighlightedText): HighlightedText {
  if (text.length <= SNIPPET_LENGTH) {
    return {text, highlights};
  }
  const first = highlights[0] ?? {start: 0, end: 0};
  const start = text.lastIndexOf(' ', first.start - SNIPPET_LEAD_LENGTH) + 1;
  const end = `${text} `.indexOf(
    ' ',
    Math.min(Math.max(start + SNIPPET_LENGTH, first.end), text.length),
  );
  const prefix = start > 0 ? '…' : '';
  const offset = prefix.length - start;
  return {
    text: prefix + text.slice(start, end) + (end < text.length ? '…' : ''),
    highlights: highlights
      .filter(highlight => highlight.end <= end)
      .map(highlight => ({start: highlight.start + offset, end: highlight.end + offset})),
  };
}

/**
 * Returns `formattedText` with the highlights that `fieldText` has in `content`. Formatting may
 * change letter case and separators, as `CMAU 504471 0` does for `cmau5044710`.
 */
export function highlightField(
  content: HighlightedText,
  fieldText: string,
  formattedText = fieldText,
): HighlightedText {
  const lowercaseText = content.text.toLowerCase();
  const sourceIndexes = new Array<number>(formattedText.length).fill(-1);
  let sourceIndex = content.text.indexOf(fieldText);
  for (const {0: word, index} of formattedText.matchAll(/\S+/g)) {
    const wordIndex = lowercaseText.indexOf(word.toLowerCase(), sourceIndex);
    if (wordIndex >= 0 && fieldText.toLowerCase().includes(word.toLowerCase())) {
      for (let offset = 0; offset < word.length; offset += 1) {
        sourceIndexes[index + offset] = wordIndex + offset;
      }
      sourceIndex = wordIndex + word.length;
    }
  }
  const highlights = content.highlights.flatMap(({start, end}) => {
    const flags = sourceIndexes.map(index => index >= start && index < end);
    return flags.includes(true)
      ? {start: flags.indexOf(true), end: flags.lastIndexOf(true) + 1}
      : [];
  });
  return {text: formattedText, highlights};
}

export function splitSegments({text, highlights}: HighlightedText): TextSegment[] {
  const offsets = [0, ...highlights.flatMap(({start, end}) => [start, end])];
  return offsets
    .map((offset, index) => ({
      text: text.slice(offset, offsets[index + 1]),
      isHighlighted: index % 2 === 1,
    }))
    .filter(segment => segment.text);
}
