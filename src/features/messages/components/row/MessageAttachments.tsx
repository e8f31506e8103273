import type {FileRecord, Message} from '@core/api/generated';
import {FileCard, UnsentFileCard} from '@features/files';
import {LoadLink, LoadSuggestion, selectLoad, selectTargetLoadId, useLoad} from '@features/loads';
import {useAppSelector} from '@shared/hooks/useAppStore';
import type {RootState} from '@store/types';

import {useAccessibilityActions} from '../../hooks/useAccessibilityActions';
import {useMessageActions} from '../../hooks/useMessageActions';
import {isStoredMessage} from '../../services/listRows';
import {selectMessage} from '../../state/selectors';
import type {ListEntry} from '../../types';

/** Returns the entry's load, unless its channel, its thread or an operator's text shows it. */
function selectShownLoadId(state: RootState, entry: ListEntry): string | null {
  if (!entry.loadId || (isStoredMessage(entry) && entry.deleted)) {
    return null;
  }
  const reference = selectLoad(state, entry.loadId)?.reference;
  const isFromOperator = isStoredMessage(entry) && entry.authorKind === 'operator';
  if (isFromOperator && reference && entry.body.includes(reference)) {
    return null;
  }
  const target = isStoredMessage(entry) ? {conversationId: entry.conversationId} : entry.target;
  const parent =
    entry.parentId && 'conversationId' in target
      ? selectMessage(state, target.conversationId, entry.parentId)
      : undefined;
  return entry.loadId === (parent?.loadId ?? selectTargetLoadId(state, target))
    ? null
    : entry.loadId;
}

interface MessageAttachmentsProps {
  entry: ListEntry;
  isOwn: boolean;
}

/** The files and the load link under a message's bubble. */
export function MessageAttachments({entry, isOwn}: MessageAttachmentsProps) {
  const loadId = useAppSelector(state => selectShownLoadId(state, entry));

  return (
    <>
      {isStoredMessage(entry)
        ? entry.files.map(file => (
            <MessageFile key={file.id} file={file} message={entry} isOwn={isOwn} />
          ))
        : entry.attachments.map(attachment => (
            <UnsentFileCard key={attachment.clientId} item={entry} attachment={attachment} />
          ))}
      {loadId && <LoadLink loadId={loadId} />}
    </>
  );
}

interface MessageFileProps {
  file: FileRecord;
  message: Message;
  isOwn: boolean;
}

function MessageFile({file, message, isOwn}: MessageFileProps) {
  const {openMenu} = useMessageActions();
  const accessibilityProps = useAccessibilityActions(message, isOwn);
  const load = useLoad(file.loadId);

  return (
    <>
      <FileCard
        {...accessibilityProps}
        file={file}
        loadReference={load?.reference}
        onLongPress={() => openMenu(message)}
      />
      <LoadSuggestion file={file} />
    </>
  );
}
