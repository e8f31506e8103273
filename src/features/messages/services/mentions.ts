import type {Member} from '@features/conversations';
import type {Draft} from '@features/outbox';
import {foldText} from '@shared/utils/text';

/** An @ that follows a word character belongs to an email address. */
const UNFINISHED_MENTION = /\B@([^@\n]{0,40})$/;

export interface DraftEdit {
  draft: Draft;
  caretIndex: number;
}

/** Returns the text between an @ and the caret, or null if the caret is not in a mention. */
export function findMentionQuery(text: string, caretIndex: number): string | null {
  return UNFINISHED_MENTION.exec(text.slice(0, caretIndex))?.[1] ?? null;
}

/** Matches from the start of any word. A space after the last word ends the mention. */
export function matchesMentionQuery(name: string, query: string): boolean {
  const trailingSpace = query.endsWith(' ') ? ' ' : '';
  return (
    !query.startsWith(' ') && ` ${foldText(name)}`.includes(` ${foldText(query)}${trailingSpace}`)
  );
}

export function startMention({draft, caretIndex}: DraftEdit): DraftEdit {
  const textBefore = draft.text.slice(0, caretIndex);
  const prefix = /\S$/.test(textBefore) ? `${textBefore} @` : `${textBefore}@`;
  return {
    draft: {...draft, text: prefix + draft.text.slice(caretIndex)},
    caretIndex: prefix.length,
  };
}

export function completeMention({draft, caretIndex}: DraftEdit, {id, name}: Member): DraftEdit {
  const prefix = draft.text.slice(0, caretIndex).replace(UNFINISHED_MENTION, () => `@${name} `);
  const text = prefix + draft.text.slice(caretIndex);
  const mentions = [...draft.mentions.filter(mention => mention.id !== id), {id, name}];
  return {draft: {...draft, text, mentions}, caretIndex: prefix.length};
}

/** Returns the picked mentions that are still in the text. The server resolves typed ones. */
export function listMentionIds({text, mentions}: Draft): string[] {
  return mentions.filter(({name}) => text.includes(`@${name}`)).map(({id}) => id);
}
