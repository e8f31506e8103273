import {conversationRemoved} from '@core/realtime/actions';
import {buildFile, buildLoad, buildMessage, buildPage} from '@dev/testing/builders';
import {createTestStore, measureStoredBytes, waitForState} from '@dev/testing/createTestStore';
import {signedOut} from '@features/auth';
import {selectConversation} from '@features/conversations';

import {
  selectAreLoadsFetched,
  selectLoad,
  selectLoadIndex,
  selectLoadsByFilter,
  syncLoads,
} from '..';
import {refreshLoadDetail} from '../services/loadSync';
import {selectLoadDetail} from '../state/loadDetailsSlice';
import {createLoadServer} from './createLoadServer';

const LOAD_CHANNEL = {linkType: 'load', linkId: 'L1001'};
const STUCK = {status: 'stuck'};

async function createSyncedStore(loads, options = {}) {
  const context = await createTestStore({transport: createLoadServer(loads, options)});
  const {store} = context;
  await waitForState(
    store,
    state => selectAreLoadsFetched(state) && !!selectConversation(state, 'dispatch'),
  );
  return {
    ...context,
    listIds: filter => selectLoadsByFilter(store.getState())[filter].map(load => load.id),
    listFiles: () => selectLoadDetail(store.getState(), 'L1001').files,
  };
}

describe('filters', () => {
  test.each([
    ['names the user', {needsUserIds: ['maria']}, {}, 1],
    ['names another user', {needsUserIds: ['luis']}, {}, 0],
    ['is stuck in a joined channel', STUCK, LOAD_CHANNEL, 1],
    ['is at risk in a joined channel', {atRisk: true}, LOAD_CHANNEL, 0],
    ['is stuck in a channel of others', STUCK, {...LOAD_CHANNEL, memberIds: []}, 0],
    ['is stuck in a private channel', STUCK, {...LOAD_CHANNEL, visibility: 'private'}, 0],
  ])('Needs me, for a load that %s', async (_description, fields, channel, expectedCount) => {
    const {listIds} = await createSyncedStore([buildLoad(fields)], {channel});

    expect(listIds('needsMe')).toHaveLength(expectedCount);
  });

  test('Needs attention lists each stuck, at-risk or needed load once', async () => {
    const {listIds} = await createSyncedStore([
      buildLoad({id: 'L1', status: 'stuck', atRisk: true}),
      buildLoad({id: 'L2', atRisk: true}),
      buildLoad({id: 'L3', needsUserIds: ['maria']}),
      buildLoad({id: 'L4'}),
    ]);

    expect(listIds('needsAttention')).toEqual(['L1', 'L2', 'L3']);
  });

  test('own loads come first, then the nearest deadline, then closed loads', async () => {
    const {listIds} = await createSyncedStore([
      buildLoad({id: 'closed', status: 'delivered', lastFreeDay: '2027-01-01', driverId: 'maria'}),
      buildLoad({id: 'no-deadline'}),
      buildLoad({id: 'later', lastFreeDay: '2027-01-10'}),
      buildLoad({id: 'sooner', emptyReturnDeadline: '2027-01-09'}),
      buildLoad({id: 'own', driverId: 'maria'}),
    ]);

    expect(listIds('all')).toEqual(['own', 'sooner', 'later', 'no-deadline', 'closed']);
  });
});

describe('sync', () => {
  test('an update with an equal updatedAt is applied', async () => {
    const {transport, listIds} = await createSyncedStore([buildLoad()]);

    transport.emitServerEvent('load:update', buildLoad({needsUserIds: ['maria']}));

    expect(listIds('needsMe')).toEqual(['L1001']);
  });

  test('an update with an older updatedAt is ignored', async () => {
    const {transport, listIds} = await createSyncedStore([buildLoad()]);

    transport.emitServerEvent(
      'load:update',
      buildLoad({...STUCK, updatedAt: '2026-01-01T00:00:00Z'}),
    );

    expect(listIds('stuck')).toEqual([]);
  });

  test('a response does not undo an update that arrived during its request', async () => {
    const {store, transport, listIds} = await createSyncedStore([buildLoad()]);
    transport.setHandler('GET /loads', () => {
      transport.emitServerEvent('load:update', buildLoad(STUCK));
      return buildPage([buildLoad()]);
    });

    await store.dispatch(syncLoads());

    expect(listIds('stuck')).toEqual(['L1001']);
  });

  test('an update moves a load to its new position', async () => {
    const {transport, listIds} = await createSyncedStore([
      buildLoad({id: 'L1', lastFreeDay: '2027-01-09'}),
      buildLoad({id: 'L2', lastFreeDay: '2027-01-11'}),
      buildLoad({id: 'L3'}),
    ]);

    transport.emitServerEvent('load:update', buildLoad({id: 'L3', lastFreeDay: '2027-01-10'}));

    expect(listIds('all')).toEqual(['L1', 'L3', 'L2']);
  });

  test('a delivery keeps the identifier index, so that no message renders again', async () => {
    const {store, transport} = await createSyncedStore([buildLoad()]);
    const expectedIndex = selectLoadIndex(store.getState());

    transport.emitServerEvent('load:update', buildLoad({status: 'delivered'}));

    expect(selectLoadIndex(store.getState())).toBe(expectedIndex);
  });

  test('the later of two overlapping syncs decides the list', async () => {
    const {store, transport, listIds} = await createSyncedStore([]);
    const pages = [buildPage([buildLoad({needsUserIds: ['maria']})]), buildPage([buildLoad()])];
    let laterSync;
    transport.setHandler('GET /loads', () => {
      laterSync ??= store.dispatch(syncLoads());
      return pages.shift();
    });

    await store.dispatch(syncLoads());
    await laterSync;

    expect(listIds('needsMe')).toEqual([]);
  });

  test('a request survives the expiry of the previous response', async () => {
    const {store, transport, listIds} = await createSyncedStore([buildLoad()]);
    await jest.advanceTimersByTimeAsync(55_000);
    transport.setHandler('GET /loads', () => {
      jest.advanceTimersByTime(6_000);
      return buildPage([buildLoad(STUCK)]);
    });

    await store.dispatch(syncLoads());

    expect(listIds('stuck')).toEqual(['L1001']);
  });

  test('loads:refresh replaces the list with every page of the server’s', async () => {
    const {store, transport, listIds} = await createSyncedStore([buildLoad()]);
    transport.setHandler('GET /loads', ({params}) =>
      params.cursor ? buildPage([buildLoad({id: 'L3'})]) : buildPage([buildLoad({id: 'L2'})], 'L2'),
    );

    transport.emitServerEvent('loads:refresh', {changedCount: 60});
    await waitForState(store, state => !selectLoad(state, 'L1001'));

    expect(listIds('all')).toEqual(['L2', 'L3']);
  });

  test('sign-out erases the loads and their details', async () => {
    const {store} = await createSyncedStore([buildLoad()]);
    await store.dispatch(refreshLoadDetail('L1001'));

    store.dispatch(signedOut({reason: 'user'}));

    expect(selectLoad(store.getState(), 'L1001')).toBeUndefined();
  });
});

describe('with more loads than fit in one storage entry', () => {
  const loads = Array.from({length: 3000}, (_value, index) => buildLoad({id: `L${index}`}));

  test('the entry stays under 1 MB', async () => {
    const context = await createSyncedStore(loads);

    expect(await measureStoredBytes(context, 'loads')).toBeLessThan(1_000_000);
  });

  test('a stuck load is kept', async () => {
    const {services, persistor} = await createSyncedStore([
      ...loads,
      buildLoad({id: 'L9999', ...STUCK}),
    ]);
    await persistor.flush();

    const {store} = await createTestStore({services});

    expect(selectLoadsByFilter(store.getState()).stuck).toHaveLength(1);
  });
});

describe('a cached detail', () => {
  async function createStoreWithDetail() {
    const context = await createSyncedStore([buildLoad()], {files: [buildFile({loadId: 'L1001'})]});
    await context.store.dispatch(refreshLoadDetail('L1001'));
    return context;
  }

  test('gains the file of a new message', async () => {
    const {transport, listFiles} = await createStoreWithDetail();
    const files = [buildFile({id: 'file-2', loadId: 'L1001'})];

    transport.emitServerEvent('message:new', buildMessage({sequence: 2, files}));

    expect(listFiles()).toMatchObject([{id: 'file-2'}, {id: 'file-1'}]);
  });

  test('loses the file of a deleted message', async () => {
    const {transport, listFiles} = await createStoreWithDetail();

    transport.emitServerEvent('message:update', buildMessage({deleted: true}));

    expect(listFiles()).toEqual([]);
  });

  test('loses the files of a conversation that is no longer readable', async () => {
    const {store, listFiles} = await createStoreWithDetail();

    store.dispatch(conversationRemoved({conversationId: 'dispatch'}));

    expect(listFiles()).toEqual([]);
  });
});
