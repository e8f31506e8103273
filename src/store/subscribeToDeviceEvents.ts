import {AppState} from 'react-native';

import type {Unsubscribe} from '@core/device/createEmitter';
import type {NetworkService} from '@core/device/NetworkService';
import {syncRequested} from '@core/realtime/actions';
import {foregroundChanged, networkChanged, selectIsConnected} from '@core/realtime/connectionSlice';

import type {AppStore} from './createStore';

export const PERIODIC_SYNC_INTERVAL_MS = 30_000;

/** Dispatches network changes, foreground changes and the periodic sync. */
export function subscribeToDeviceEvents(store: AppStore, network: NetworkService): Unsubscribe {
  const unsubscribeFromNetwork = network.subscribe(isOnline => {
    store.dispatch(networkChanged(isOnline));
  });
  // On iOS, `inactive` covers permission dialogs and the app switcher.
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState !== 'inactive') {
      store.dispatch(foregroundChanged(appState === 'active'));
    }
  });
  const syncTimer = setInterval(() => {
    if (selectIsConnected(store.getState())) {
      store.dispatch(syncRequested({reason: 'periodic'}));
    }
  }, PERIODIC_SYNC_INTERVAL_MS);

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    clearInterval(syncTimer);
    // Closes the socket. Android can recreate the activity, and so the store, in the same process.
    store.dispatch(networkChanged(false));
  };
}
