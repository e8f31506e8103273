import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';

import {createHttpClient, type ServerAccess} from '@core/api/createHttpClient';
import {api} from '@core/api/generated';
import type {DeviceServices} from '@core/device/DeviceServices';
import {getServerEventAction} from '@core/realtime/actions';
import {socketStatusChanged} from '@core/realtime/connectionSlice';
import {createRealtimeClient} from '@core/realtime/createRealtimeClient';
import {restoreSession, selectToken, signedOut} from '@features/auth';

import {createRootReducer} from './createRootReducer';
import {registerListeners} from './registerListeners';
import type {AppDispatch, RootState, StoreDependencies} from './types';

export interface Transport {
  fetchFn: typeof fetch;
  createRealtimeClient: typeof createRealtimeClient;
}

const NETWORK_TRANSPORT: Transport = {fetchFn: fetch, createRealtimeClient};

export function createStore(services: DeviceServices, transport = NETWORK_TRANSPORT) {
  const serverAccess: ServerAccess = {
    serverUrl: services.config.serverUrl,
    getToken: () => selectToken(store.getState()),
    onUnauthorized: () => store.dispatch(signedOut({reason: 'unauthorized'})),
  };
  const dependencies: StoreDependencies = {
    services,
    serverAccess,
    runningSyncs: new Map(),
    httpClient: createHttpClient(serverAccess, transport.fetchFn),
    realtime: transport.createRealtimeClient({
      ...serverAccess,
      onConnectionChange: isConnected =>
        store.dispatch(socketStatusChanged(isConnected ? 'connected' : 'disconnected')),
      onEvent: (name, payload) => store.dispatch(getServerEventAction(name)(payload)),
    }),
  };

  const listeners = createListenerMiddleware({extra: dependencies});
  registerListeners(
    listeners.startListening.withTypes<RootState, AppDispatch, StoreDependencies>(),
  );

  const store = configureStore({
    reducer: createRootReducer(services.storage),
    middleware: getDefaultMiddleware =>
      // The development checks traverse every cached message on each action.
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  const persistor = persistStore(store, null, () => store.dispatch(restoreSession()));

  return {store, persistor};
}

export type AppStore = ReturnType<typeof createStore>['store'];
