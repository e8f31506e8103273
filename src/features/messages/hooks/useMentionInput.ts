import {useState} from 'react';
import type {TextInputProps} from 'react-native';

import type {Conversation} from '@core/api/generated';
import {useCurrentUser} from '@features/auth';
import {selectActiveUsers, selectAvailableOperators, type Member} from '@features/conversations';
import type {Draft} from '@features/outbox';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {
  completeMention,
  findMentionQuery,
  matchesMentionQuery,
  startMention,
  type DraftEdit,
} from '../services/mentions';

const MAX_SUGGESTED_USERS = 20;

/** Members come first. In a public channel, a typed name also finds the rest of the org. */
function useMentionSuggestions(
  conversation: Conversation | undefined,
  query: string | null,
): Member[] {
  const userId = useCurrentUser().id;
  const users = useAppSelector(selectActiveUsers);
  const operators = useAppSelector(selectAvailableOperators);
  if (query === null) {
    return [];
  }

  const isMatch = ({id, name}: Member) => id !== userId && matchesMentionQuery(name, query);
  const memberIds = new Set(conversation?.memberIds);
  const includesNonMembers = query !== '' && conversation?.visibility !== 'private';
  const matchingUsers = users.filter(isMatch);
  const members = matchingUsers.filter(({id}) => memberIds.has(id));
  const nonMembers = matchingUsers.filter(({id}) => includesNonMembers && !memberIds.has(id));
  return [
    ...members.slice(0, MAX_SUGGESTED_USERS),
    ...operators.filter(isMatch),
    ...nonMembers.slice(0, MAX_SUGGESTED_USERS),
  ];
}

/** Binds a text input to `draft`, and tracks the mention at its caret. */
export function useMentionInput(
  conversation: Conversation | undefined,
  draft: Draft,
  onChange: (draft: Draft) => void,
) {
  // The selection is controlled only after an insertion; otherwise it would lag behind typing.
  const [caret, setCaret] = useState({index: Infinity, isControlled: false});
  const caretIndex = Math.min(caret.index, draft.text.length);
  const suggestions = useMentionSuggestions(conversation, findMentionQuery(draft.text, caretIndex));

  function applyEdit(edit: DraftEdit) {
    onChange(edit.draft);
    setCaret({index: edit.caretIndex, isControlled: true});
  }

  const inputProps: TextInputProps = {
    value: draft.text,
    selection: caret.isControlled ? {start: caretIndex, end: caretIndex} : undefined,
    onChangeText: text => {
      onChange({...draft, text});
      setCaret(previous => ({...previous, isControlled: false}));
    },
    onSelectionChange: event =>
      setCaret({index: event.nativeEvent.selection.end, isControlled: false}),
  };

  return {
    inputProps,
    suggestions,
    insertMentionSign: () => applyEdit(startMention({draft, caretIndex})),
    pickMention: (member: Member) => applyEdit(completeMention({draft, caretIndex}, member)),
  };
}
