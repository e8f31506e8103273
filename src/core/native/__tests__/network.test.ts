import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createNetwork} from '../network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI_STATE = {type: 'wifi', isConnected: true};

function listReportedValues(states) {
  const values = [];
  createNetwork().subscribe(isOnline => values.push(isOnline));
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  states.forEach(state => emitState(state));
  return values;
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected=%s is reported as isOnline=%s', (isConnected, expectedIsOnline) => {
  expect(listReportedValues([{isConnected}])).toEqual([expectedIsOnline]);
});

test('a repeated state is reported once', () => {
  expect(listReportedValues([WIFI_STATE, WIFI_STATE])).toEqual([true]);
});

test('a lost connection is reported as offline', () => {
  const states = [WIFI_STATE, {type: 'none', isConnected: false}];

  expect(listReportedValues(states)).toEqual([true, false]);
});

test('a handover to cellular is reported as an interruption', () => {
  const states = [WIFI_STATE, {type: 'cellular', isConnected: true}];

  expect(listReportedValues(states)).toEqual([true, false, true]);
});

test('returning to the foreground refreshes the network state', () => {
  createNetwork();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
