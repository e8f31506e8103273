import {StyleSheet, View} from 'react-native';

import {Card} from '@shared/components/Card';
import {SkeletonRows} from '@shared/components/ListSkeleton';
import {Skeleton, SkeletonBlock} from '@shared/components/Skeleton';
import {SPACING} from '@shared/constants/theme';

const TILE_COUNT = 3;

export function HomeSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="40%" />
      <SkeletonBlock width="65%" height={30} />
      <View style={styles.tiles}>
        {Array.from({length: TILE_COUNT}, (_, index) => (
          <Card key={index} style={styles.tile}>
            <SkeletonBlock width={32} height={28} />
            <SkeletonBlock width="70%" />
          </Card>
        ))}
      </View>
      <SkeletonRows rowCount={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.md},
  tiles: {flexDirection: 'row', gap: SPACING.sm},
  tile: {flex: 1, gap: SPACING.md},
});
