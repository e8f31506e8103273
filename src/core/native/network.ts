import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {NetworkService} from '../device/NetworkService';

export function createNetwork(): NetworkService {
  // The reachability test would poll a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});

  // iOS delivers no network change to a suspended app.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
