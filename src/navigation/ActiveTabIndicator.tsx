import {Animated, StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useSpringValue} from '@shared/hooks/useSpringValue';
import {useTheme} from '@shared/hooks/useTheme';

const VIEW_BOX_WIDTH = 168;
const VIEW_BOX_HEIGHT = 80;
const WAVE_PATH =
  'M0 80C25 80 29 68 34 46C40 18 49 0 84 0C119 0 128 18 134 46C139 68 143 80 168 80Z';

/** The wave is one tab wide at the height of the labels, and its base flares to this ratio. */
const BASE_TO_TAB_WIDTH_RATIO = 1.72;

interface ActiveTabIndicatorProps {
  activeIndex: number;
  tabWidth: number;
}

export function ActiveTabIndicator({activeIndex, tabWidth}: ActiveTabIndicatorProps) {
  const {colors} = useTheme();
  const width = tabWidth * BASE_TO_TAB_WIDTH_RATIO;
  const translateX = useSpringValue((activeIndex + 0.5) * tabWidth - width / 2);

  return (
    <Animated.View aria-hidden style={[styles.wave, {width, transform: [{translateX}]}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
        preserveAspectRatio="none">
        <Path d={WAVE_PATH} fill={colors.primary} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wave: {position: 'absolute', top: 3, bottom: 0, left: 0, pointerEvents: 'none'},
});
