import {useEffect, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {DARK_THEME, LIGHT_THEME} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {ThemeContext} from '@shared/hooks/useTheme';

import {selectColorScheme} from '../state/settingsSlice';

interface ThemeProviderProps {
  children: ReactNode;
}

/** Applies the appearance setting to the app, the status bar and native surfaces. */
export function ThemeProvider({children}: ThemeProviderProps) {
  const {appearance} = useDeviceServices();
  const preference = useAppSelector(selectColorScheme);
  const systemColorScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemColorScheme : preference) === 'dark';

  useEffect(() => {
    appearance.setColorScheme(preference);
  }, [appearance, preference]);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
