import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import type {FileRecord} from '@core/api/generated';
import {DARK_THEME} from '@shared/constants/theme';

import {useZoomGesture} from '../hooks/useZoomGesture';

/** Android crashes when it draws a bitmap of more than 100 MB, at 4 bytes a pixel. */
const MAX_FULL_DECODE_PIXELS = 16_000_000;

interface ZoomableImageProps {
  file: FileRecord;
  uri: string;
  onError: () => void;
}

export function ZoomableImage({file: {name, width, height}, uri, onError}: ZoomableImageProps) {
  const [viewport, setViewport] = useState({width: 1, height: 1});
  const {gesture, transform} = useZoomGesture(
    width && height ? {width, height} : viewport,
    viewport,
  );
  const pixelCount = width && height ? width * height : Infinity;

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} onLayout={event => setViewport(event.nativeEvent.layout)}>
        <Animated.Image
          testID="zoomable-image"
          accessible
          aria-label={name}
          source={{uri}}
          resizeMode="contain"
          // By default Android decodes a local file at the view's size, which blurs a zoom.
          resizeMethod={pixelCount <= MAX_FULL_DECODE_PIXELS ? 'none' : 'resize'}
          onError={onError}
          style={[styles.image, {transform}]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden', backgroundColor: DARK_THEME.colors.page},
  image: {flex: 1},
});
