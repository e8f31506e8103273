import {useEffect, useState} from 'react';

import type {DeviceServices} from '@core/device/DeviceServices';
import {AppNavigation} from '@navigation/AppNavigation';
import {StorageFailureScreen} from '@navigation/StorageFailureScreen';
import {StorageWriteWarning} from '@navigation/StorageWriteWarning';
import {createStore, type Transport} from '@store/createStore';
import {flushOnAppStateChange} from '@store/flushOnAppStateChange';
import {subscribeToDeviceEvents} from '@store/subscribeToDeviceEvents';
import {useStorageRecovery} from '@store/useStorageRecovery';

import {AppProviders} from './AppProviders';

interface AppProps {
  services: DeviceServices;
  /** Defaults to the network. */
  transport?: Transport;
}

export function App({services, transport}: AppProps) {
  const {hasFailedRead, hasFailedWrite, wrapStorage, recoverStorage} = useStorageRecovery();
  const [{store, persistor}] = useState(() => {
    const storage = wrapStorage(services.storage);
    const secureStorage = wrapStorage(services.secureStorage);
    return createStore({...services, storage, secureStorage}, transport);
  });

  useEffect(() => subscribeToDeviceEvents(store, services.network), [store, services]);
  useEffect(() => flushOnAppStateChange(persistor), [persistor]);

  return (
    <AppProviders services={services} store={store}>
      <AppNavigation
        fallback={hasFailedRead ? <StorageFailureScreen onRecover={recoverStorage} /> : null}
      />
      {hasFailedWrite && <StorageWriteWarning />}
    </AppProviders>
  );
}
