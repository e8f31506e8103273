import {AppState} from 'react-native';
import type {Persistor} from 'redux-persist';

import type {Unsubscribe} from '@core/device/createEmitter';

/** redux-persist writes on timers, which stop in the background, where the app can be killed. */
export function flushOnAppStateChange(persistor: Persistor): Unsubscribe {
  const subscription = AppState.addEventListener('change', () => persistor.flush());
  return () => subscription.remove();
}
