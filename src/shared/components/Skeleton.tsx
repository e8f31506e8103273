import {useEffect, useState, type ReactNode} from 'react';
import {Animated, View, type DimensionValue, type StyleProp, type ViewStyle} from 'react-native';

import {RADIUS} from '../constants/theme';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {useTheme} from '../hooks/useTheme';

const PULSE_DURATION_MS = 1600;

interface SkeletonProps {
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses the `SkeletonBlock`s inside it and presents them as one progress indicator. */
export function Skeleton({label = 'Loading', style, children}: SkeletonProps) {
  const [phase] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();
  const opacity = phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1]});

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[style, {opacity}]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = RADIUS.tile,
}: SkeletonBlockProps) {
  const {colors} = useTheme();

  return <View style={{width, height, borderRadius: radius, backgroundColor: colors.border}} />;
}
