import {waitFor} from '@testing-library/react-native';

import {createFakeServices} from '@dev/fakes/createFakeServices';
import {createFakeTransport} from '@dev/testing/createFakeTransport';
import {createTestStore} from '@dev/testing/createTestStore';

import {syncAlerts} from '../services/alertSync';
import {sourceFocused} from '../state/alertsSlice';
import {buildAlert} from './createAlertServer';

const READ_ROUTE = 'POST /alerts/read';
const THREAD = {conversationId: 'dispatch', parentId: 'parent'};
const CACHED_ALERT = buildAlert({read: true});

async function startSession(unreadCount) {
  const transport = createFakeTransport();
  const page = {items: [CACHED_ALERT], nextCursor: CACHED_ALERT.id, unreadCount};
  transport.setHandler('GET /alerts', () => page);
  const context = await createTestStore({transport});
  await context.store.dispatch(syncAlerts());
  return context;
}

test.each([
  [THREAD, 'parent'],
  [{loadId: 'L1'}, 'L1'],
  [{conversationId: 'dispatch', parentId: null}, 'dispatch'],
])('opening %j marks its uncached alerts read once', async (source, sourceId) => {
  const {store, transport} = await startSession(1);
  transport.setHandler(READ_ROUTE, () => null);

  store.dispatch(sourceFocused(source));
  await store.dispatch(syncAlerts());
  await store.dispatch(syncAlerts());

  expect(transport.listRequests(READ_ROUTE)).toMatchObject([
    {body: {sources: [{sourceId, createdUntil: CACHED_ALERT.createdAt}]}},
  ]);
});

test('opening a thread sends nothing when no uncached alert is unread', async () => {
  const {store, transport} = await startSession(0);

  store.dispatch(sourceFocused(THREAD));
  await store.dispatch(syncAlerts());

  expect(transport.listRequests(READ_ROUTE)).toEqual([]);
});

test('an offline read of a source is sent after a restart', async () => {
  const {store, persistor, services} = await startSession(1);
  store.dispatch(sourceFocused(THREAD));
  await store.dispatch(syncAlerts());
  await persistor.flush();

  const {transport} = await createTestStore({services});

  await waitFor(() =>
    expect(transport.listRequests(READ_ROUTE)).toMatchObject([
      {body: {sources: [{sourceId: 'parent'}]}},
    ]),
  );
});

test('version 1 of the stored alerts opens whole', async () => {
  const storedState = {
    latestPage: {items: [buildAlert()], nextCursor: null, unreadCount: 1},
    pendingReadIds: ['alert-1'],
    silencedKinds: ['mention'],
  };
  const entries = Object.entries({...storedState, _persist: {version: 1, rehydrated: true}}).map(
    ([key, value]) => [key, JSON.stringify(value)],
  );
  const services = createFakeServices();
  await (await createTestStore({services})).persistor.flush();
  await services.storage.setItem('persist:alerts', JSON.stringify(Object.fromEntries(entries)));

  const {store} = await createTestStore({services});

  expect(store.getState().alerts).toMatchObject({...storedState, pendingSourceReads: []});
});
