import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import type {DeviceServices} from '@core/device/DeviceServices';
import {DeviceServicesContext} from '@core/device/DeviceServicesContext';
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
              <OverlayProvider>{children}</OverlayProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </DeviceServicesContext>
  );
}
