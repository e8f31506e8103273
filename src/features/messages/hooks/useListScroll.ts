import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {selectDestinationItems, type Destination} from '@features/outbox';
import {useAppSelector} from '@shared/hooks/useAppStore';

import type {MessageRowData} from '../services/listRows';
import type {MessageListState} from './useMessageList';

/** Within this many points of the end, the latest message counts as visible. */
const END_DISTANCE = 200;

/** Before its first scroll event, a list that opens this close to its end is at the end. */
const END_MESSAGE_COUNT = 4;

export type ListScroll = ReturnType<typeof useListScroll>;

/** Tracks whether the latest message is visible, and returns to it when the user sends one. */
export function useListScroll(
  destination: Destination,
  list: MessageListState,
  anchorId: string | undefined,
  onClearAnchor: () => void,
) {
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const [isNearEnd, setIsNearEnd] = useState<boolean>();
  const opensNearEnd =
    !anchorId || list.messages.slice(-END_MESSAGE_COUNT).some(({id}) => id === anchorId);
  const isAtLatest = !list.hasNewer && (isNearEnd ?? opensNearEnd);

  // The list is remounted when either of these changes.
  useEffect(() => setIsNearEnd(undefined), [anchorId, list.isLoaded]);

  function handleScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    setIsNearEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < END_DISTANCE);
  }

  function jumpToLatest() {
    if (list.hasNewer) {
      onClearAnchor();
    } else {
      listRef.current?.scrollToEnd({animated: false});
      setIsNearEnd(true);
    }
  }

  // The opening keyboard shrinks the list faster than FlashList's animated scroll can follow.
  function handleLayout() {
    if (isAtLatest && KeyboardController.isVisible()) {
      jumpToLatest();
    }
  }

  const unsentCount = useAppSelector(state => selectDestinationItems(state, destination).length);
  const previousUnsentCountRef = useRef(unsentCount);
  const onMessageQueued = useEffectEvent(jumpToLatest);
  useEffect(() => {
    if (unsentCount > previousUnsentCountRef.current) {
      onMessageQueued();
    }
    previousUnsentCountRef.current = unsentCount;
  }, [unsentCount]);

  return {
    listRef,
    isAtLatest,
    handleLayout,
    handleScroll,
    jumpToLatest,
  };
}
