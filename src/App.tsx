import {useEffect, useState} from 'react';

import type {DeviceServices} from '@core/device/DeviceServices';
import {AppNavigation} from '@navigation/AppNavigation';
import {createStore} from '@store/createStore';
import {subscribeToDeviceEvents} from '@store/subscribeToDeviceEvents';

import {AppProviders} from './AppProviders';

interface AppProps {
  services: DeviceServices;
}

export function App({services}: AppProps) {
  const [{store}] = useState(() => createStore(services));

  useEffect(() => subscribeToDeviceEvents(store, services.network), [store, services]);

  return (
    <AppProviders services={services} store={store}>
      <AppNavigation />
    </AppProviders>
  );
}
