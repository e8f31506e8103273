import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {COMPACT_MAX_FONT_SCALE} from '../constants/theme';
import {AppText} from './AppText';

interface ListRowTimeProps {
  timeText: string;
  /** Rendered below the time. */
  badge: ReactNode;
}

export function ListRowTime({timeText, badge}: ListRowTimeProps) {
  return (
    <View style={styles.column}>
      <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {timeText}
      </AppText>
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {alignSelf: 'flex-start', alignItems: 'flex-end', gap: 2},
});
