import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';

import type {Conversation} from '@core/api/generated';
import {selectIsForeground} from '@core/realtime/connectionSlice';
import {markConversationRead} from '@features/conversations';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

/**
 * Marks `conversation` read up to `visibleSequence` while the user can see the screen. Returns the
 * read position at which the New divider stays, or null.
 */
export function useReadMarking(
  conversation: Conversation | undefined,
  visibleSequence: number | undefined,
): number | null {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const [unreadAfter, setUnreadAfter] = useState(
    conversation?.unreadCount ? conversation.lastReadSequence : null,
  );
  const wasReadingRef = useRef(false);

  useEffect(() => {
    if (!conversation) {
      return;
    }
    // A message that arrives while the user is reading gets no divider.
    if (conversation.unreadCount > 0 && !wasReadingRef.current) {
      setUnreadAfter(conversation.lastReadSequence);
    }
    const isReading = isFocused && isForeground && visibleSequence !== undefined;
    wasReadingRef.current = isReading;
    if (isReading) {
      dispatch(markConversationRead(conversation.id, visibleSequence));
    }
  }, [conversation, dispatch, isFocused, isForeground, visibleSequence]);

  return unreadAfter;
}
