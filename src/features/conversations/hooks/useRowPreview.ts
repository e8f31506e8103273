import type {Conversation} from '@core/api/generated';
import {selectDraftText, selectOutboxItems, type OutboxItem} from '@features/outbox';
import type {Tone} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';
import type {RootState} from '@store/types';

import {selectPreviewText} from '../state/labelSelectors';

interface PreviewMarker {
  label: string;
  tone: Tone;
}

/** Thread replies are included, because the row is the only sign that one was not sent. */
function selectUnsentItem(state: RootState, conversationId: string) {
  const items = selectOutboxItems(state).filter(
    ({target}) => 'conversationId' in target && target.conversationId === conversationId,
  );
  return items.find(item => item.sendState === 'failed') ?? items.at(-1);
}

function describeItem({body, attachments}: OutboxItem): string {
  return body || attachments[0].name;
}

function buildPreview(text: string, marker?: PreviewMarker) {
  return {marker, text: text.replace(/\s+/g, ' ')};
}

/** Returns the second line of a conversation's row. */
export function useRowPreview(conversation: Conversation) {
  const unsentItem = useAppSelector(state => selectUnsentItem(state, conversation.id));
  const draftText = useAppSelector(state => selectDraftText(state, conversation.id));
  const lastMessageText = useAppSelector(state => selectPreviewText(state, conversation));

  if (unsentItem?.sendState === 'failed') {
    return buildPreview(describeItem(unsentItem), {label: 'Not sent', tone: 'danger'});
  }
  if (draftText) {
    return buildPreview(draftText, {label: 'Draft', tone: 'info'});
  }
  if (unsentItem) {
    return buildPreview(describeItem(unsentItem), {label: 'Pending', tone: 'warning'});
  }
  return buildPreview(lastMessageText);
}
