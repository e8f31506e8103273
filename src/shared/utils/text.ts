/** Removes differences of letter case, accents, apostrophe style and spacing. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns whether every word of `query` occurs in `text`, in any order, after folding both. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(' ')
    .every(word => foldedText.includes(word));
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = name.normalize().trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
