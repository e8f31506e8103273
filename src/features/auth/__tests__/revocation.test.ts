import {networkChanged} from '@core/realtime/connectionSlice';
import {buildSession} from '@dev/testing/builders';
import {createErrorResponse, createFakeTransport} from '@dev/testing/createFakeTransport';
import {createTestStore, waitForState} from '@dev/testing/createTestStore';

import {REVOCATION_RETRY_DELAY_MS} from '../services/revocation';
import {
  selectIsSignedIn,
  selectUnrevokedTokens,
  sessionStarted,
  signedOut,
} from '../state/authSlice';

const LOGOUT_ROUTE = 'POST /auth/logout';
const session = buildSession({token: 'first-token'});

/** Returns the Authorization headers of the logout requests that the server accepts. */
function acceptLogout(transport) {
  const authorizations = [];
  transport.setHandler(LOGOUT_ROUTE, request => {
    authorizations.push(request.authorization);
    return new Response(null, {status: 204});
  });
  return authorizations;
}

async function signOutOffline() {
  const context = await createTestStore({session});
  context.store.dispatch(signedOut({reason: 'user'}));
  await jest.advanceTimersByTimeAsync(0);
  return context;
}

function waitForRevocation(store) {
  return waitForState(store, state => selectUnrevokedTokens(state).length === 0);
}

test('revokes the token at sign-out', async () => {
  const {store, transport} = await createTestStore({session});
  const authorizations = acceptLogout(transport);

  store.dispatch(signedOut({reason: 'user'}));
  await jest.advanceTimersByTimeAsync(0);

  expect(authorizations).toEqual(['Bearer first-token']);
});

test('ends the session on the device while the server is unreachable', async () => {
  const {store} = await signOutOffline();

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('retries until the server is reachable', async () => {
  const {transport} = await signOutOffline();
  const authorizations = acceptLogout(transport);

  await jest.advanceTimersByTimeAsync(REVOCATION_RETRY_DELAY_MS * 3);

  expect(authorizations).toEqual(['Bearer first-token']);
});

test('retries when the network returns', async () => {
  const {store, transport} = await signOutOffline();
  const authorizations = acceptLogout(transport);

  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(authorizations).toEqual(['Bearer first-token']);
});

test('revokes the token after a restart', async () => {
  const {services} = await signOutOffline();
  const transport = createFakeTransport();
  const authorizations = acceptLogout(transport);

  const {store} = await createTestStore({services, transport, session: null});
  await waitForRevocation(store);

  expect(authorizations).toEqual(['Bearer first-token']);
  expect(services.secureStorage.items.size).toBe(0);
});

test('revokes the earlier token, not the token of the next session', async () => {
  const {store, transport} = await signOutOffline();
  const authorizations = acceptLogout(transport);

  store.dispatch(sessionStarted(buildSession({token: 'second-token'})));
  await waitForRevocation(store);

  expect(authorizations).toEqual(['Bearer first-token']);
});

test('keeps the next session when the earlier token gets a 401', async () => {
  const {store, transport} = await signOutOffline();
  transport.setHandler(LOGOUT_ROUTE, () => createErrorResponse(401, 'invalid_token'));

  store.dispatch(sessionStarted(buildSession({token: 'second-token'})));
  await waitForRevocation(store);

  expect(selectIsSignedIn(store.getState())).toBe(true);
});
