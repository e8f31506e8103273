import {useEffect, useRef, useState} from 'react';
import {Animated} from 'react-native';

import {useReducedMotion} from './useReducedMotion';

/** Returns an animated value that springs to `toValue`, or jumps to it under reduced motion. */
export function useSpringValue(toValue: number): Animated.Value {
  const [animatedValue] = useState(() => new Animated.Value(toValue));
  const previousValue = useRef(toValue);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (previousValue.current === toValue) {
      return;
    }
    previousValue.current = toValue;
    if (isMotionReduced) {
      animatedValue.setValue(toValue);
    } else {
      Animated.spring(animatedValue, {
        toValue,
        speed: 18,
        bounciness: 5,
        isInteraction: false,
        useNativeDriver: true,
      }).start();
    }
  }, [animatedValue, isMotionReduced, toValue]);

  return animatedValue;
}
