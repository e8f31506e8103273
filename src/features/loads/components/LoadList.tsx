import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Load} from '@core/api/generated';
import {AppText} from '@shared/components/AppText';
import {SPACING} from '@shared/constants/theme';
import {useContentPadding} from '@shared/hooks/useContentPadding';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';

import {useLoadsAge} from '../hooks/useLoadsAge';
import {LoadCard} from './LoadCard';

interface LoadListProps {
  loads: Load[];
  now: number;
  emptyNotice: ReactElement;
  onRefresh: () => unknown;
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

export function LoadList({loads, now, emptyNotice, onRefresh}: LoadListProps) {
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(onRefresh);
  const {ageText} = useLoadsAge(now);

  return (
    <FlashList
      data={loads}
      keyExtractor={load => load.id}
      renderItem={({item}) => <LoadCard load={item} now={now} />}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        ageText ? (
          <AppText variant="caption" tone="neutral" style={styles.age}>
            {ageText}
          </AppText>
        ) : null
      }
      ListEmptyComponent={emptyNotice}
      refreshControl={refreshControl}
      // An anchored list would hide a load that moves to the top.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={[styles.content, contentPadding]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  age: {paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm},
  separator: {height: SPACING.md},
});
