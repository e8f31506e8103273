import {View} from 'react-native';

import {RADIUS} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  percent: number;
}

export function ProgressBar({label, percent}: ProgressBarProps) {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  track: {height: 4, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.border},
  fill: {flex: 1, backgroundColor: colors.primary},
}));
