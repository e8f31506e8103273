import {useRef, useState} from 'react';
import {Animated} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';

import type {ImageSize} from '@core/device/photoFormat';
import {useReducedMotion} from '@shared/hooks/useReducedMotion';

import {
  clampTranslation,
  FITTED_ZOOM,
  scaleAroundPoint,
  toggleZoom,
  type Zoom,
} from '../services/zoom';

const DOUBLE_TAP_ANIMATION_MS = 200;
const MAX_TAP_DISTANCE = 24;

/** Returns the pinch, pan and double-tap gesture of a viewport, and the transform of its image. */
export function useZoomGesture(image: ImageSize, viewport: ImageSize) {
  const isMotionReduced = useReducedMotion();
  const zoomRef = useRef(FITTED_ZOOM);
  const [scale] = useState(() => new Animated.Value(1));
  const [translation] = useState(() => new Animated.ValueXY());

  function applyZoom(zoom: Zoom, duration = 0) {
    zoomRef.current = clampTranslation(zoom, image, viewport);
    const {x, y} = zoomRef.current;
    if (duration === 0) {
      scale.setValue(zoom.scale);
      translation.setValue({x, y});
      return;
    }
    const config = {duration, useNativeDriver: true};
    Animated.timing(scale, {...config, toValue: zoom.scale}).start();
    Animated.timing(translation, {...config, toValue: {x, y}}).start();
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange, focalX, focalY}) =>
      applyZoom(scaleAroundPoint(zoomRef.current, scaleChange, {x: focalX, y: focalY}, viewport)),
    );

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const zoom = zoomRef.current;
      applyZoom({...zoom, x: zoom.x + changeX, y: zoom.y + changeY});
    });

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(position =>
      applyZoom(
        toggleZoom(zoomRef.current, position, viewport),
        isMotionReduced ? 0 : DOUBLE_TAP_ANIMATION_MS,
      ),
    );

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    transform: [...translation.getTranslateTransform(), {scale}],
  };
}
