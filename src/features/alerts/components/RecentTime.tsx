import {StyleSheet} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {COMPACT_MAX_FONT_SCALE} from '@shared/constants/theme';
import {formatRecentTime} from '@shared/utils/time';

interface RecentTimeProps {
  time: string;
  now: number;
}

/** The time at the end of a row's first line. */
export function RecentTime({time, now}: RecentTimeProps) {
  return (
    <AppText
      variant="caption"
      tone="neutral"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={styles.time}>
      {formatRecentTime(time, now)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: {alignSelf: 'flex-start'},
});
