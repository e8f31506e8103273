import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import type {DeviceServices} from '@core/device/DeviceServices';
import {DeviceServicesContext} from '@core/device/DeviceServicesContext';
import {StuckLoadsProvider} from '@features/loads';
import {ThemeProvider} from '@features/settings';
import {OverlayProvider} from '@shared/components/OverlayProvider';
import type {AppStore} from '@store/createStore';

interface AppProvidersProps {
  services: DeviceServices;
  store: AppStore;
  children: ReactNode;
}

export function AppProviders({services, store, children}: AppProvidersProps) {
  return (
    <DeviceServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <StuckLoadsProvider>
                  <OverlayProvider>{children}</OverlayProvider>
                </StuckLoadsProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </DeviceServicesContext>
  );
}
