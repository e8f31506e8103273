import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import type {Unsubscribe} from '../device/createEmitter';
import type {NetworkService} from '../device/NetworkService';

/** `isConnected` is null while the state is unknown. */
function isOnline({isConnected}: NetInfoState): boolean {
  return isConnected !== false;
}

function subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe {
  let previousState: NetInfoState | undefined;

  // NetInfo also emits on each refresh and on each change of signal strength.
  return NetInfo.addEventListener(state => {
    if (!previousState || isOnline(state) !== isOnline(previousState)) {
      listener(isOnline(state));
    } else if (previousState.isConnected && state.type !== previousState.type) {
      // A handover between Wi-Fi and cellular leaves the socket and uploads half-open.
      listener(false);
      listener(true);
    }
    previousState = state;
  });
}

export function createNetwork(): NetworkService {
  // The reachability test would poll a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});

  // iOS delivers no network change to a suspended app.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {subscribe: subscribeToChanges};
}
