/** Each replacement keeps the text's length, so offsets into the original stay valid. */
const NON_BREAKING_HYPHEN = '\u2011';
const NON_BREAKING_SPACE = '\u00a0';

/** "DR-1021", "MSKU 123456 5" or "6:10 AM". One that starts the text already starts a line. */
const REFERENCE_PATTERN =
  /(?<=[\s(#])(?:[a-z]{1,5}-\d+|[a-z]{3}u ?\d{6}[ -]?\d|\d+:\d\d [ap]m)\b/gi;

export function preventLineBreaks(text: string): string {
  return text.replace(/-/g, NON_BREAKING_HYPHEN).replace(/ /g, NON_BREAKING_SPACE);
}

/** For display only: give the original `text` to the clipboard and to screen readers. */
export function preventReferenceBreaks(text: string): string {
  return text.replace(REFERENCE_PATTERN, preventLineBreaks);
}
