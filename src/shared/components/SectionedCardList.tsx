import {FlashList, type FlashListProps, type ListRenderItemInfo} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {CardListItem} from './CardListItem';
import {NextPageFooter} from './NextPageFooter';
import {SectionLabel} from './SectionLabel';
import {useContentPadding} from '../hooks/useContentPadding';
import {usePullToRefresh} from '../hooks/usePullToRefresh';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
>;

export interface NextPage {
  isLoading: boolean;
  hasError: boolean;
  loadPage: () => void;
}

interface SectionedCardListProps<Item> extends ListProps<Item> {
  items: Item[];
  /** Consecutive items with one title form one card. An empty title shows no label. */
  getSectionTitle?: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Loaded at the end of the list. Its status replaces `ListFooterComponent`. */
  nextPage?: NextPage;
  onRefresh?: () => unknown;
}

export function SectionedCardList<Item extends {id: string}>({
  items,
  getSectionTitle = () => '',
  renderRow,
  nextPage,
  onRefresh,
  ListFooterComponent,
  ...listProps
}: SectionedCardListProps<Item>) {
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(onRefresh);

  function renderItem({item, index}: ListRenderItemInfo<Item>) {
    const title = getSectionTitle(item);
    const isInSection = (neighbor?: Item) => neighbor && getSectionTitle(neighbor) === title;
    const isFirst = !isInSection(items[index - 1]);
    return (
      <>
        {isFirst && title ? <SectionLabel title={title} isInList /> : null}
        <CardListItem isFirst={isFirst} isLast={!isInSection(items[index + 1])}>
          {renderRow(item)}
        </CardListItem>
      </>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      ListFooterComponent={
        nextPage ? (
          <NextPageFooter {...nextPage} onRetry={nextPage.loadPage} />
        ) : (
          ListFooterComponent
        )
      }
      onEndReached={nextPage?.loadPage}
      refreshControl={refreshControl}
      // An anchored list would hide a row that moves to the top.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, contentPadding]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
