import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';

import {useTheme} from '@shared/hooks/useTheme';

/** The colors that React Navigation paints behind screens and during transitions. */
export function useNavigationTheme(): Theme {
  const {isDark, colors} = useTheme();

  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {...colors, background: colors.page, notification: colors.dangerFill},
    }),
    [isDark, colors],
  );
}
