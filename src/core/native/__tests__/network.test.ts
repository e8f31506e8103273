import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createNetwork} from '../network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as isOnline=%s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({isConnected});

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

test('returning to the foreground refreshes the network state', () => {
  createNetwork();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
