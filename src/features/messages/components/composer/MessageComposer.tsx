import Clock from 'lucide-react-native/icons/clock';
import Container from 'lucide-react-native/icons/container';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

import type {Conversation} from '@core/api/generated';
import {getFirstName, selectConversationTitle, selectPeerId} from '@features/conversations';
import {AttachmentList} from '@features/files';
import {LoadPickerSheet} from '@features/loads';
import {
  draftChanged,
  EMPTY_DRAFT,
  queueMessage,
  selectDraft,
  type Destination,
  type Draft,
} from '@features/outbox';
import {IconButton} from '@shared/components/IconButton';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import type {RootState} from '@store/types';

import {useDraftAttachments} from '../../hooks/useDraftAttachments';
import {listMentionIds} from '../../services/mentions';
import {StatusLabel} from '../row/StatusLabel';
import {ComposerBar} from './ComposerBar';
import {DraftLoadChip} from './DraftLoadChip';

interface MessageComposerProps {
  destination: Destination;
  conversation: Conversation | undefined;
}

/** A longer name would wrap the placeholder. */
const MAX_PLACEHOLDER_NAME_LENGTH = 8;
/** A narrower field has no room for a name, or for the load button that the attach menu repeats. */
const MIN_WIDE_WINDOW_WIDTH = 375;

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
  const {width, fontScale} = useWindowDimensions();
  const isWide = width / fontScale >= MIN_WIDE_WINDOW_WIDTH;
  const placeholder = useAppSelector(state =>
    selectPlaceholder(state, isWide ? conversation : undefined),
  );
  const replyPlaceholder = isWide ? 'Reply in thread' : 'Reply';
  const {isPreparing, openAttachMenu, changeKind, removeAttachment, setLoadId} =
    useDraftAttachments(destination);
  const [isPickingLoad, setIsPickingLoad] = useState(false);
  const linkLoadAction = {
    label: 'Link a load',
    icon: Container,
    onPress: () => setIsPickingLoad(true),
  };
  const {text, loadId, attachments = []} = draft;

  function saveDraft(nextDraft: Draft) {
    dispatch(draftChanged({destination, draft: nextDraft}));
  }

  function sendDraft() {
    const errorCode = dispatch(
      queueMessage(destination, {
        body: text,
        mentionIds: listMentionIds(draft),
        loadId,
        attachments,
      }),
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
      placeholder={destination.parentId ? replyPlaceholder : placeholder}
      isBusy={isPreparing}
      leadingAction={
        <IconButton
          icon={Plus}
          label="Attach"
          variant="neutral"
          isDisabled={isPreparing}
          onPress={() => openAttachMenu([linkLoadAction])}
        />
      }
      fieldAction={isWide && <IconButton {...linkLoadAction} variant="subtle" />}
      onChange={saveDraft}
      onSubmit={sendDraft}>
      {loadId && <DraftLoadChip loadId={loadId} onRemove={() => setLoadId(undefined)} />}
      {attachments.length > 0 && (
        <AttachmentList
          attachments={attachments}
          onKindChange={changeKind}
          onRemove={removeAttachment}
        />
      )}
      {isPreparing && <StatusLabel icon={Clock} label="Preparing files…" />}
      {isPickingLoad && (
        <LoadPickerSheet
          title="Link a load"
          selectedId={loadId}
          onSelect={setLoadId}
          onClose={() => setIsPickingLoad(false)}
        />
      )}
    </ComposerBar>
  );
}
