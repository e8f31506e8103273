import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';

import type {Message} from '@core/api/generated';

import {MessageActionsContext, type MessageActions} from '../hooks/useMessageActions';
import {useMessageCommands} from '../hooks/useMessageCommands';
import type {ListEntry} from '../types';
import {MessageMenu} from './MessageMenu';

interface MessageActionsProviderProps {
  isInThread: boolean;
  isReadOnly: boolean;
  canEscalate: boolean;
  /** Must keep its identity, or every row renders again. */
  onEdit: (message: Message) => void;
  children: ReactNode;
}

/** Provides the rows' actions, and renders the long-press menu. */
export function MessageActionsProvider({
  isInThread,
  isReadOnly,
  canEscalate,
  onEdit,
  children,
}: MessageActionsProviderProps) {
  const navigation = useNavigation();
  const commands = useMessageCommands();
  const [menuEntry, setMenuEntry] = useState<ListEntry | null>(null);

  const actions = useMemo<MessageActions>(
    () => ({
      ...commands,
      isInThread,
      isReadOnly,
      canEscalate,
      openMenu: setMenuEntry,
      openThread: ({conversationId, id}) =>
        navigation.navigate('Thread', {conversationId, parentId: id}),
      startEditing: onEdit,
      startEscalation: ({conversationId, id}) =>
        navigation.navigate('Escalate', {conversationId, messageId: id}),
    }),
    [canEscalate, commands, isInThread, isReadOnly, navigation, onEdit],
  );

  return (
    <MessageActionsContext value={actions}>
      {children}
      {menuEntry && <MessageMenu entry={menuEntry} onClose={() => setMenuEntry(null)} />}
    </MessageActionsContext>
  );
}
