import {buildPage, buildSession} from '@dev/testing/builders';
import {createErrorResponse, createFakeTransport} from '@dev/testing/createFakeTransport';
import {createTestStore} from '@dev/testing/createTestStore';
import {selectIsSignedIn, sessionStarted, signedOut} from '@features/auth';

import {REQUEST_TIMEOUT_MS} from '../createHttpClient';
import {api} from '../generated';

const requestHealth = store => store.dispatch(api.endpoints.getHealth.initiate());

test('sends the token as a bearer header', async () => {
  const {store, transport} = await createTestStore({session: buildSession({token: 'abc'})});

  await requestHealth(store);

  expect(transport.listRequests('GET /health')[0].authorization).toBe('Bearer abc');
});

test.each([
  ['the API error', () => createErrorResponse(404, 'not_found'), 'not_found'],
  ['a proxy error page', () => new Response('<html>', {status: 502}), 'service_unavailable'],
  ['a network failure', () => Promise.reject(new TypeError()), 'unreachable'],
])('reports the code of %s', async (_name, handler, expectedCode) => {
  const {store, transport} = await createTestStore();
  transport.setHandler('GET /health', handler);

  const {error} = await requestHealth(store);

  expect(error.code).toBe(expectedCode);
});

test('reports a timeout when fetch rejects without the abort reason', async () => {
  const fetchFn = ({signal}) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  const {store} = await createTestStore({transport: {...createFakeTransport(), fetchFn}});
  const request = requestHealth(store);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect((await request).error.code).toBe('timeout');
});

test('signs out on a 401', async () => {
  const {store, transport} = await createTestStore();
  transport.setHandler('GET /health', () => createErrorResponse(401, 'invalid_token'));

  await requestHealth(store);

  expect(selectIsSignedIn(store.getState())).toBe(false);
});

test('ignores a 401 for an earlier token', async () => {
  const {store, transport} = await createTestStore();
  transport.setHandler('GET /health', () => {
    store.dispatch(sessionStarted(buildSession({token: 'newer-token'})));
    return createErrorResponse(401, 'invalid_token');
  });

  await requestHealth(store);

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('discards a response that arrives after sign-out', async () => {
  const {store, transport} = await createTestStore();
  transport.setHandler('GET /health', () => {
    store.dispatch(signedOut({reason: 'user'}));
    return buildPage([]);
  });

  await expect(requestHealth(store).unwrap()).rejects.toBeDefined();
});
