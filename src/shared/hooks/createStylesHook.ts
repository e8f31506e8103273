import {StyleSheet} from 'react-native';

import {DARK_THEME, LIGHT_THEME, type Theme} from '../constants/theme';
import {useTheme} from './useTheme';

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
