import type {Conversation} from '@core/api/generated';
import {getFirstName, selectConversationTitle, selectPeerId} from '@features/conversations';
import {
  draftChanged,
  EMPTY_DRAFT,
  queueMessage,
  selectDraft,
  type Destination,
  type Draft,
} from '@features/outbox';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import type {RootState} from '@store/types';

import {listMentionIds} from '../../services/mentions';
import {ComposerBar} from './ComposerBar';

interface MessageComposerProps {
  destination: Destination;
  conversation: Conversation | undefined;
}

/** A longer name would wrap the placeholder on a small phone. */
const MAX_PLACEHOLDER_NAME_LENGTH = 13;

function selectPlaceholder(state: RootState, conversation: Conversation | undefined): string {
  if (!conversation) {
    return 'Message';
  }
  const title = selectConversationTitle(state, conversation);
  const name = selectPeerId(state, conversation) ? getFirstName(title) : title;
  return name.length <= MAX_PLACEHOLDER_NAME_LENGTH ? `Message ${name}` : 'Message';
}

/** Writes a new message. Its text is the destination's persisted draft. */
export function MessageComposer({destination, conversation}: MessageComposerProps) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectDraft(state, destination));
  const placeholder = useAppSelector(state => selectPlaceholder(state, conversation));

  function saveDraft(nextDraft: Draft) {
    dispatch(draftChanged({destination, draft: nextDraft}));
  }

  function sendDraft() {
    const errorCode = dispatch(
      queueMessage(destination, {body: draft.text, mentionIds: listMentionIds(draft)}),
    );
    if (!errorCode) {
      saveDraft(EMPTY_DRAFT);
    }
    return errorCode;
  }

  return (
    <ComposerBar
      mode="send"
      conversation={conversation}
      draft={draft}
      placeholder={destination.parentId ? 'Reply in thread' : placeholder}
      onChange={saveDraft}
      onSubmit={sendDraft}
    />
  );
}
