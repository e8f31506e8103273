import {StyleSheet, View} from 'react-native';

import {Card} from '@shared/components/Card';
import {Divider} from '@shared/components/Divider';
import {Skeleton, SkeletonBlock} from '@shared/components/Skeleton';
import {SPACING} from '@shared/constants/theme';

interface LoadCardSkeletonProps {
  cardCount: number;
}

export function LoadCardSkeleton({cardCount}: LoadCardSkeletonProps) {
  return (
    <Skeleton style={styles.stack}>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.heading}>
            <SkeletonBlock width="30%" height={20} />
            <SkeletonBlock width="22%" height={20} />
          </View>
          <SkeletonBlock width="50%" />
          <SkeletonBlock width="70%" />
          <Divider />
          <SkeletonBlock width="40%" />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  stack: {gap: SPACING.md},
  heading: {flexDirection: 'row', justifyContent: 'space-between'},
});
