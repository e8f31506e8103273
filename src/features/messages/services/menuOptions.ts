import Copy from 'lucide-react-native/icons/copy';
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Siren from 'lucide-react-native/icons/siren';
import Trash from 'lucide-react-native/icons/trash';

import type {Message} from '@core/api/generated';
import {canDiscardItem} from '@features/outbox';
import type {MenuOption} from '@shared/types/overlays';

import type {MessageActions} from '../hooks/useMessageActions';
import type {ListEntry} from '../types';
import {isStoredMessage} from './listRows';

export function canReact(entry: ListEntry, {isReadOnly}: MessageActions): entry is Message {
  return isStoredMessage(entry) && !entry.deleted && !isReadOnly;
}

export function canStartReply({isInThread, isReadOnly}: MessageActions): boolean {
  return !isInThread && !isReadOnly;
}

/** Returns the options of the long-press menu, which are also the accessibility actions. */
export function listMenuOptions(
  entry: ListEntry,
  isOwn: boolean,
  actions: MessageActions,
): MenuOption[] {
  const isStored = isStoredMessage(entry);
  const isFailed = !isStored && entry.sendState === 'failed';
  const isChangeable = isStored && isOwn && !entry.deleted;
  const options: MenuOption[] = [];

  if (isFailed) {
    options.push({label: 'Retry', icon: RotateCw, onPress: () => actions.retrySend(entry)});
  }
  if (isStored && canStartReply(actions)) {
    options.push({
      label: 'Reply in thread',
      icon: MessageSquareReply,
      onPress: () => actions.openThread(entry),
    });
  }
  if (entry.body) {
    options.push({label: 'Copy', icon: Copy, onPress: () => actions.copyText(entry)});
  }
  if (
    isStored &&
    !entry.deleted &&
    !entry.escalation &&
    actions.canEscalate &&
    !actions.isReadOnly
  ) {
    options.push({label: 'Escalate', icon: Siren, onPress: () => actions.startEscalation(entry)});
  }
  if (isChangeable && !entry.email && !actions.isReadOnly) {
    options.push({label: 'Edit', icon: Pencil, onPress: () => actions.startEditing(entry)});
  }
  if (isStored ? isChangeable : canDiscardItem(entry)) {
    options.push({
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => actions.deleteEntry(entry),
    });
  }
  return options;
}
