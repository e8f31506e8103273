const IDENTIFIER = /\b([A-Z]{2,4})[- ]?(\d{3,})\b/g;
const INITIALISM = /\b(?:BOL|ETA|LFD|POD)\b/g;

function spellCharacters(text: string): string {
  return [...text].join(' ');
}

/** A speech engine would read "DR-1004" as "doctor one thousand four", and "POD" as a word. */
export function formatForSpeech(text: string): string {
  return text
    .replace(IDENTIFIER, (_match, letters: string, digits: string) =>
      spellCharacters(letters + digits),
    )
    .replace(INITIALISM, spellCharacters)
    .replace(/ ?→ ?/g, ' to ')
    .replace(/ ?· ?/g, ', ');
}
