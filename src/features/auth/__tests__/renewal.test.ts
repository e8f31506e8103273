import {syncRequested} from '@core/realtime/actions';
import {buildSession, buildUser} from '@dev/testing/builders';
import {createFakeTransport} from '@dev/testing/createFakeTransport';
import {createTestStore, waitForState} from '@dev/testing/createTestStore';

import {RENEWAL_INTERVAL_MS} from '../services/renewal';
import {TOKEN_STORAGE_KEY} from '../services/session';
import {selectCurrentUser, selectIsSignedIn, selectToken, signedOut} from '../state/authSlice';

const RENEW_ROUTE = 'POST /auth/renew';
const renewedSession = buildSession({token: 'renewed-token', user: buildUser({role: 'admin'})});

async function createRenewedStore() {
  const transport = createFakeTransport();
  transport.setHandler(RENEW_ROUTE, () => renewedSession);
  const context = await createTestStore({transport});
  await waitForState(context.store, state => selectToken(state) === 'renewed-token');
  return context;
}

async function requestSync(store) {
  store.dispatch(syncRequested({reason: 'periodic'}));
  await jest.advanceTimersByTimeAsync(0);
}

test('stores the token renewed at launch', async () => {
  const {services} = await createRenewedStore();

  expect(await services.secureStorage.getItem(TOKEN_STORAGE_KEY)).toBe('renewed-token');
});

test('refreshes the profile', async () => {
  const {store} = await createRenewedStore();

  expect(selectCurrentUser(store.getState()).role).toBe('admin');
});

test.each([
  ['does not renew again before', RENEWAL_INTERVAL_MS / 2, 1],
  ['renews again after', RENEWAL_INTERVAL_MS, 2],
])('%s the renewal interval ends', async (_name, elapsedMs, expectedRequestCount) => {
  const {store, transport} = await createRenewedStore();
  jest.setSystemTime(Date.now() + elapsedMs);

  await requestSync(store);

  expect(transport.listRequests(RENEW_ROUTE)).toHaveLength(expectedRequestCount);
});

test('retries a failed renewal at the next sync', async () => {
  const {store, transport} = await createTestStore();
  await jest.advanceTimersByTimeAsync(0);

  await requestSync(store);

  expect(transport.listRequests(RENEW_ROUTE)).toHaveLength(2);
});

test('ignores a renewal that completes after sign-out', async () => {
  const {store, transport} = await createTestStore();
  transport.setHandler(RENEW_ROUTE, () => {
    store.dispatch(signedOut({reason: 'user'}));
    return renewedSession;
  });

  await requestSync(store);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});
