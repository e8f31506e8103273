import {FlashList, type ListRenderItem} from '@shopify/flash-list';
import {useCallback, useState, type ReactElement} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

import {SPACING} from '@shared/constants/theme';
import {useReducedMotion} from '@shared/hooks/useReducedMotion';

import type {ListScroll} from '../../hooks/useListScroll';
import {useMessageActions} from '../../hooks/useMessageActions';
import type {MessageListState} from '../../hooks/useMessageList';
import {isStoredMessage, type MessageRowData} from '../../services/listRows';
import {MessageRow} from '../row/MessageRow';
import {JumpToLatestButton} from './JumpToLatestButton';
import {PageStatus} from './PageStatus';

/** Leaves the messages before a highlighted one in view. */
const ANCHOR_SCROLL_PARAMS = {viewOffset: -160};

interface MessageListProps {
  rows: MessageRowData[];
  list: MessageListState;
  scroll: ListScroll;
  anchorId: string | undefined;
  /** Shown before the conversation's first message. */
  introduction: ReactElement | null;
}

function getRowKey(row: MessageRowData): string {
  return row.entryKey;
}

function getRowType(row: MessageRowData): string {
  return row.isOwn ? 'own' : 'other';
}

function isAnchorRow({entry}: MessageRowData, anchorId: string | undefined): boolean {
  return isStoredMessage(entry) && entry.id === anchorId;
}

export function MessageList({rows, list, scroll, anchorId, introduction}: MessageListProps) {
  const {isInThread} = useMessageActions();
  const isMotionReduced = useReducedMotion();
  const [anchorIndex] = useState(() => rows.findIndex(row => isAnchorRow(row, anchorId)));
  // A short thread starts at the top, so it reaches its latest reply by index instead.
  const [endIndex] = useState(isInThread ? rows.length - 1 : undefined);
  const hasAnchor = anchorIndex >= 0;

  const renderRow = useCallback<ListRenderItem<MessageRowData>>(
    ({item}) => <MessageRow {...item} isHighlighted={isAnchorRow(item, anchorId)} />,
    [anchorId],
  );
  const pageStatus = <PageStatus error={list.error} onRetry={list.retryRequest} />;

  return (
    <View testID="message-list-frame" style={styles.frame} onLayout={scroll.handleLayout}>
      <FlashList
        ref={scroll.listRef}
        testID="message-list"
        tabIndex={0}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        initialScrollIndex={hasAnchor ? anchorIndex : endIndex}
        initialScrollIndexParams={hasAnchor ? ANCHOR_SCROLL_PARAMS : undefined}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: !isInThread,
          autoscrollToBottomThreshold: list.hasNewer ? undefined : 0.2,
          animateAutoScrollToBottom: !isMotionReduced,
        }}
        onStartReached={list.hasOlder ? () => list.loadPage('older') : undefined}
        onStartReachedThreshold={1}
        onEndReached={list.hasNewer ? () => list.loadPage('newer') : undefined}
        onEndReachedThreshold={1}
        onScroll={scroll.handleScroll}
        ListHeaderComponent={
          list.hasOlder || (!list.isLoaded && !isInThread) ? pageStatus : introduction
        }
        ListFooterComponent={list.hasNewer || (!list.isLoaded && isInThread) ? pageStatus : null}
        keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!scroll.isAtLatest && <JumpToLatestButton onPress={scroll.jumpToLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1},
  content: {paddingBottom: SPACING.md},
});
