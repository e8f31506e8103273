import {useWindowDimensions} from 'react-native';

import {COMPACT_MAX_FONT_SCALE} from '../constants/theme';

/** Returns whether the phone's text size needs more lines and fewer columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE;
}
