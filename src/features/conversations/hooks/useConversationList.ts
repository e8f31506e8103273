import {useMemo, useState} from 'react';

import type {Conversation} from '@core/api/generated';
import {selectIsOffline} from '@core/realtime/connectionSlice';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {syncConversations} from '../services/conversationSync';
import {refreshDirectory} from '../services/directorySync';
import {
  isUnread,
  selectIsListLoaded,
  selectJoinedConversations,
  selectListError,
} from '../state/selectors';

interface ConversationFilter {
  label: string;
  matches: (conversation: Conversation) => boolean;
  emptyNotice?: {title: string; message: string};
}

export const CONVERSATION_FILTERS: ConversationFilter[] = [
  {label: 'All', matches: () => true},
  {
    label: 'Unread',
    matches: isUnread,
    emptyNotice: {title: 'You’re all caught up', message: 'New messages will show up here.'},
  },
  {
    label: 'Channels',
    matches: ({kind, linkType}) => kind === 'channel' && linkType !== 'load',
    emptyNotice: {
      title: 'No channels yet',
      message: 'Team, customer and lane channels show up here once you join them.',
    },
  },
  {
    label: 'Loads',
    matches: ({linkType}) => linkType === 'load',
    emptyNotice: {
      title: 'No load channels yet',
      message: 'Post in a load’s channel and it will show up here.',
    },
  },
  {
    label: 'DMs',
    matches: ({kind}) => kind === 'dm',
    emptyNotice: {
      title: 'No direct messages yet',
      message: 'Tap an operator above, or the pencil to message a teammate.',
    },
  },
];

export function useConversationList() {
  const dispatch = useAppDispatch();
  const joinedConversations = useAppSelector(selectJoinedConversations);
  const isLoaded = useAppSelector(selectIsListLoaded);
  const listError = useAppSelector(selectListError);
  const isOffline = useAppSelector(selectIsOffline);
  const [filter, setFilter] = useState(CONVERSATION_FILTERS[0]);

  const conversations = useMemo(() => {
    const matches = joinedConversations.filter(filter.matches);
    return [...matches.filter(item => !item.archived), ...matches.filter(item => item.archived)];
  }, [filter, joinedConversations]);

  return {
    conversations,
    hasConversations: joinedConversations.length > 0,
    isLoaded,
    // No sync starts before the socket connects, so an offline first load has no request error.
    error: listError ?? (isOffline ? {code: 'unreachable'} : null),
    filter,
    setFilter,
    refresh: () => Promise.all([dispatch(syncConversations()), dispatch(refreshDirectory())]),
  };
}
