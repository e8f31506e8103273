import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {RADIUS} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectIsListening} from '../state/voiceSlice';

const BAR_WIDTH = 8;
const CHUNK_DURATION_MS = 100;
/** From the center outward. */
const BAR_SCALES = [1, 0.9, 0.55, 0.7, 0.4, 0.25, 0.1];

interface LevelBarProps {
  height: number;
  isActive: boolean;
}

function LevelBar({height, isActive}: LevelBarProps) {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(
    () => ({height: withTiming(height, {duration: CHUNK_DURATION_MS})}),
    [height],
  );

  return <Animated.View style={[styles.bar, isActive && styles.activeBar, heightStyle]} />;
}

interface LevelMeterProps {
  height: number;
}

/** The newest level is the center bar, and older levels move outward. */
export function LevelMeter({height}: LevelMeterProps) {
  const styles = useStyles();
  const levels = useAppSelector(state => state.voice.levels);
  const isListening = useAppSelector(selectIsListening);
  const barHeights = levels.map(
    (level, index) => BAR_WIDTH + level * BAR_SCALES[index] * (height - BAR_WIDTH),
  );

  return (
    <View
      accessible
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(levels[0] * 100)}
      style={[styles.meter, {height}]}>
      {[...barHeights.slice(1).reverse(), ...barHeights].map((barHeight, index) => (
        <LevelBar key={index} height={barHeight} isActive={isListening} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({colors, tones, isDark}) => ({
  meter: {flexDirection: 'row', alignItems: 'center', gap: 6},
  bar: {width: BAR_WIDTH, borderRadius: RADIUS.pill, backgroundColor: colors.secondaryText},
  activeBar: {backgroundColor: isDark ? tones.info.foreground : colors.primary},
}));
