import {createContext, useContext} from 'react';

import type {Message} from '@core/api/generated';

import type {ListEntry} from '../types';
import type {MessageCommands} from './useMessageCommands';

export interface MessageActions extends MessageCommands {
  isInThread: boolean;
  isReadOnly: boolean;
  /** False where an escalation would alert nobody. */
  canEscalate: boolean;
  openMenu: (entry: ListEntry) => void;
  openThread: (parent: Message) => void;
  startEditing: (message: Message) => void;
  startEscalation: (message: Message) => void;
}

export const MessageActionsContext = createContext<MessageActions | null>(null);

export function useMessageActions(): MessageActions {
  const actions = useContext(MessageActionsContext);
  if (!actions) {
    throw new Error('useMessageActions requires a MessageActionsProvider');
  }
  return actions;
}
