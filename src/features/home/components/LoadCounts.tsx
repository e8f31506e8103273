import {useNavigation} from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Hand from 'lucide-react-native/icons/hand';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';

import type {Load} from '@core/api/generated';
import type {LoadFilter} from '@navigation/types';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {IconTile} from '@shared/components/IconTile';
import {COMPACT_MAX_FONT_SCALE, SPACING} from '@shared/constants/theme';

const COUNT_TILES = [
  {filter: 'stuck', label: 'Stuck', icon: CirclePause, tone: 'danger'},
  {filter: 'atRisk', label: 'At risk', icon: TriangleAlert, tone: 'warning'},
  {filter: 'needsMe', label: 'Needs me', icon: Hand, tone: 'info'},
] as const;

interface LoadCountsProps {
  loadsByFilter: Record<LoadFilter, Load[]>;
}

export function LoadCounts({loadsByFilter}: LoadCountsProps) {
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      {COUNT_TILES.map(({filter, label, icon, tone}) => {
        const count = loadsByFilter[filter].length;
        return (
          <Card
            key={filter}
            label={`${count} ${label}`}
            style={styles.tile}
            onPress={() => navigation.navigate('Tabs', {screen: 'Loads', params: {filter}})}>
            <View style={styles.countLine}>
              <AppText variant="headline">{count}</AppText>
              <IconTile icon={icon} tone={count > 0 ? tone : 'neutral'} size={30} />
            </View>
            <AppText
              variant="captionStrong"
              tone="neutral"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  tile: {flex: 1, justifyContent: 'space-between', gap: SPACING.xs, padding: SPACING.md},
  countLine: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
