import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonBlock} from '@shared/components/Skeleton';
import {RADIUS, SPACING} from '@shared/constants/theme';

import {AVATAR_SIZE} from '../row/MessageRow';

const BUBBLES = [
  {width: '62%', height: 60, isOwn: false},
  {width: '48%', height: 40, isOwn: true},
  {width: '40%', height: 40, isOwn: false},
  {width: '70%', height: 60, isOwn: false},
  {width: '56%', height: 40, isOwn: true},
] as const;

export function MessageListSkeleton() {
  return (
    <Skeleton label="Loading messages" style={styles.list}>
      {BUBBLES.map(({width, height, isOwn}) => (
        <View key={width} style={[styles.row, isOwn && styles.ownRow]}>
          {!isOwn && (
            <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADIUS.pill} />
          )}
          <SkeletonBlock width={width} height={height} radius={RADIUS.bubble} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1, justifyContent: 'flex-end', gap: SPACING.lg, padding: SPACING.lg},
  row: {flexDirection: 'row', gap: SPACING.sm},
  ownRow: {justifyContent: 'flex-end'},
});
