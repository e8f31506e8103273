import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';

import {getErrorCode} from '@core/api/errorMessages';
import {useEditMessageMutation, type Conversation, type Message} from '@core/api/generated';
import {selectMembersById} from '@features/conversations';
import {EMPTY_DRAFT, validateBody, type Draft} from '@features/outbox';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useDiscardConfirmation} from '@shared/hooks/useDiscardConfirmation';

import {listMentionIds} from '../../services/mentions';
import {ComposerBar} from './ComposerBar';

interface EditComposerProps {
  message: Message;
  conversation: Conversation | undefined;
  onClose: () => void;
}

/** Edits a stored message, and leaves the conversation's draft untouched. */
export function EditComposer({message, conversation, onClose}: EditComposerProps) {
  const membersById = useAppSelector(selectMembersById);
  const [editMessage, {isLoading}] = useEditMessageMutation();
  const [draft, setDraft] = useState<Draft>({
    ...EMPTY_DRAFT,
    text: message.body,
    mentions: message.mentionIds.flatMap(id => membersById[id] ?? []),
  });
  const isChanged = draft.text.trim() !== message.body;

  useDiscardConfirmation(isChanged, 'Discard your edit?');

  async function requestEdit() {
    const messageEditRequest = {body: draft.text, mentionIds: listMentionIds(draft)};
    const {error} = await editMessage({messageId: message.id, messageEditRequest});
    return error ? getErrorCode(error) : null;
  }

  async function saveEdit() {
    const errorCode = isChanged
      ? (validateBody(draft.text, message.files.length) ?? (await requestEdit()))
      : null;
    if (!errorCode) {
      onClose();
    }
    return errorCode;
  }

  return (
    <>
      <NoticeBanner
        icon={Pencil}
        tone="info"
        message="Editing your message"
        action={{label: 'Cancel', onPress: onClose}}
      />
      <ComposerBar
        mode="edit"
        conversation={conversation}
        draft={draft}
        placeholder="Edit message"
        isBusy={isLoading}
        onChange={setDraft}
        onSubmit={saveEdit}
      />
    </>
  );
}
