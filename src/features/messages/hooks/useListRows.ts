import {useMemo} from 'react';
import {shallowEqual} from 'react-redux';

import {useCurrentUser} from '@features/auth';
import {selectDestinationItems, type Destination} from '@features/outbox';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {buildRows, type MessageRowData} from '../services/listRows';
import {selectMessage} from '../state/selectors';
import type {MessageListState} from './useMessageList';

/** Returns the rows of a thread's parent, then the stored messages, then the unsent ones. */
export function useListRows(
  destination: Destination,
  {messages, hasOlder, hasNewer}: MessageListState,
  unreadAfter: number | null,
): MessageRowData[] {
  const {target, parentId} = destination;
  const userId = useCurrentUser().id;
  const outboxItems = useAppSelector(
    state => selectDestinationItems(state, destination),
    shallowEqual,
  );
  const parent = useAppSelector(state =>
    parentId && 'conversationId' in target
      ? selectMessage(state, target.conversationId, parentId)
      : undefined,
  );

  return useMemo(() => {
    const entries = [
      ...(parent && !hasOlder ? [parent] : []),
      ...messages,
      ...(hasNewer ? [] : outboxItems),
    ];
    return buildRows(entries, {userId, parentId, unreadAfter});
  }, [parent, messages, outboxItems, hasOlder, hasNewer, userId, parentId, unreadAfter]);
}
