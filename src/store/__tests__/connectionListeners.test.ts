import {AppState, Platform} from 'react-native';

import {selectIsConnected, selectIsOffline} from '@core/realtime/connectionSlice';
import {createTestStore} from '@dev/testing/createTestStore';
import {signedOut} from '@features/auth';

import {BACKGROUND_DISCONNECT_DELAY_MS} from '../connectionListeners';
import {PERIODIC_SYNC_INTERVAL_MS, subscribeToDeviceEvents} from '../subscribeToDeviceEvents';

async function createSubscribedStore(options?) {
  const context = await createTestStore(options);
  subscribeToDeviceEvents(context.store, context.services.network);
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

function setAppState(appState) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(appState);
}

/** A suspended app runs no reconnection timer, so its socket stays closed. */
function closeSocket(store) {
  store.dispatch((_dispatch, _getState, {realtime}) => realtime.disconnect());
}

/** Each sync refetches the conversation list. */
async function countSyncs(transport) {
  await jest.advanceTimersByTimeAsync(0);
  return transport.listRequests('GET /conversations').length;
}

test('does not connect while signed out', async () => {
  const {store} = await createSubscribedStore({session: null});

  setAppState('active');

  expect(selectIsConnected(store.getState())).toBe(false);
});

test('disconnects at sign-out', async () => {
  const {store} = await createSubscribedStore();

  store.dispatch(signedOut({reason: 'user'}));

  expect(selectIsConnected(store.getState())).toBe(false);
});

test('follows the network state', async () => {
  const {store, services} = await createSubscribedStore();

  services.network.setOnline(false);
  expect(selectIsConnected(store.getState())).toBe(false);

  services.network.setOnline(true);
  expect(selectIsConnected(store.getState())).toBe(true);
});

test('reconnects and syncs on foreground after the socket drops in the background', async () => {
  const {store, transport} = await createSubscribedStore();
  setAppState('background');
  closeSocket(store);
  const syncCount = await countSyncs(transport);

  setAppState('active');

  expect(selectIsConnected(store.getState())).toBe(true);
  expect(await countSyncs(transport)).toBeGreaterThan(syncCount);
});

test.each([
  ['on foreground', () => setAppState('active')],
  ['periodically', () => jest.advanceTimersByTime(PERIODIC_SYNC_INTERVAL_MS)],
])('syncs %s while connected', async (_name, triggerSync) => {
  const {transport} = await createSubscribedStore();
  const syncCount = await countSyncs(transport);

  triggerSync();

  expect(await countSyncs(transport)).toBe(syncCount + 1);
});

test('disconnects when the app unmounts', async () => {
  const {store, services} = await createTestStore();
  const unsubscribe = subscribeToDeviceEvents(store, services.network);

  unsubscribe();

  expect(selectIsConnected(store.getState())).toBe(false);
});

describe('in the background', () => {
  afterEach(() => {
    Platform.OS = 'ios';
  });

  test.each([
    ['ios', false],
    ['android', true],
  ])('%s has isConnected=%s and no offline banner', async (platform, expectedIsConnected) => {
    const {store} = await createSubscribedStore();
    Platform.OS = platform;

    setAppState('background');
    await jest.advanceTimersByTimeAsync(BACKGROUND_DISCONNECT_DELAY_MS);

    expect(selectIsConnected(store.getState())).toBe(expectedIsConnected);
    expect(selectIsOffline(store.getState())).toBe(false);
  });

  test('a quick return keeps the socket open', async () => {
    const {store} = await createSubscribedStore();
    setAppState('background');

    setAppState('active');
    await jest.advanceTimersByTimeAsync(BACKGROUND_DISCONNECT_DELAY_MS);

    expect(selectIsConnected(store.getState())).toBe(true);
  });
});
