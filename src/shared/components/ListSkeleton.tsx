import {StyleSheet, View} from 'react-native';

import {CARD_PADDING, ROW_LEADING_SIZE} from '../constants/layout';
import {SPACING} from '../constants/theme';
import {RowGroup} from './RowGroup';
import {Skeleton, SkeletonBlock} from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
}

export function ListSkeleton(props: ListSkeletonProps) {
  return (
    <Skeleton>
      <SkeletonRows {...props} />
    </Skeleton>
  );
}

/** Render it inside a `Skeleton`. */
export function SkeletonRows({rowCount = 6}: ListSkeletonProps) {
  return (
    <RowGroup>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={ROW_LEADING_SIZE} height={ROW_LEADING_SIZE} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? '45%' : '60%'} />
            <SkeletonBlock width={index % 2 === 0 ? '85%' : '70%'} height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    height: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
  },
  lines: {flex: 1, gap: SPACING.sm},
});
