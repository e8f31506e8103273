import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';

import {syncRequested} from '@core/realtime/actions';
import {foregroundChanged, selectIsConnected} from '@core/realtime/connectionSlice';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {createTestStore, waitForState} from '@dev/testing/createTestStore';
import {signedOut} from '@features/auth';
import {queueMessage, selectOutboxItems} from '@features/outbox';

import {loadList, loadNextPage} from '../services/messagePages';
import {listOpened, rangeExtended} from '../state/messagesSlice';
import {selectCache, selectListMessages, selectRange} from '../state/selectors';

const MAIN_LIST = {conversationId: 'dispatch', parentId: null};

async function openList(channel, location = MAIN_LIST) {
  const context = await createTestStore({transport: channel.transport});
  context.store.dispatch(listOpened({location, time: 0}));
  await context.store.dispatch(loadList(location));
  return context;
}

function waitForMessages(store, expectedMessages) {
  return waitFor(
    () => expect(selectListMessages(store.getState(), MAIN_LIST)).toEqual(expectedMessages),
    {timeout: 10_000},
  );
}

describe('live events', () => {
  test('an older revision does not replace a newer one', async () => {
    const channel = createFakeChannel();
    const {store} = await openList(channel);
    const original = channel.addMessage();
    const edited = channel.updateMessage(original.id, {body: 'edited'});

    channel.transport.emitServerEvent('message:update', edited);
    channel.transport.emitServerEvent('message:new', original);

    expect(selectListMessages(store.getState(), MAIN_LIST)).toEqual([edited]);
  });

  test('a gap in revisions fetches the missed message', async () => {
    const channel = createFakeChannel();
    const {store} = await openList(channel);
    const messages = channel.addMessages(2);

    channel.transport.emitServerEvent('message:new', messages[1]);

    await waitForMessages(store, messages);
  });

  test('any loss, repetition and reordering converges after a periodic check', async () => {
    // A change adds a message, or edits the one at an index. A delivery repeats an earlier event.
    const steps = fc.array(
      fc.record({
        editIndex: fc.option(fc.nat(5), {freq: 2}),
        deliveries: fc.array(fc.nat(3), {maxLength: 3}),
        yields: fc.boolean(),
      }),
      {maxLength: 25, size: 'max'},
    );

    const property = fc.asyncProperty(steps, async generatedSteps => {
      const channel = createFakeChannel();
      const {store} = await openList(channel);
      const events = [];
      for (const {editIndex, deliveries, yields} of generatedSteps) {
        const edited = channel.listMessages()[editIndex];
        events.unshift(
          edited
            ? ['message:update', channel.updateMessage(edited.id, {body: `edit ${events.length}`})]
            : ['message:new', channel.addMessage()],
        );
        deliveries
          .filter(age => events[age])
          .forEach(age => channel.transport.emitServerEvent(...events[age]));
        if (yields) {
          await jest.advanceTimersByTimeAsync(0);
        }
      }

      store.dispatch(syncRequested({reason: 'periodic'}));

      await waitForMessages(store, channel.listMessages());
    });
    await fc.assert(property, {seed: 4471, numRuns: 40});
  });
});

describe('reconnecting', () => {
  test('more than a page of missed messages leaves no gap', async () => {
    const channel = createFakeChannel();
    channel.addMessages(3);
    const {store} = await openList(channel);
    channel.transport.setSocketReachable(false);
    channel.addMessages(120);

    channel.transport.setSocketReachable(true);

    await waitForMessages(store, channel.listMessages());
  });

  test('a list that is too far behind restarts from the latest page', async () => {
    const channel = createFakeChannel();
    channel.addMessages(3);
    const {store} = await openList(channel);
    channel.transport.setSocketReachable(false);
    channel.addMessages(400);

    channel.transport.setSocketReachable(true);
    await waitForMessages(store, channel.listMessages().slice(-50));
    await store.dispatch(loadNextPage(MAIN_LIST, 'older'));

    expect(selectListMessages(store.getState(), MAIN_LIST)).toEqual(
      channel.listMessages().slice(-100),
    );
  });

  test('messages resume in the foreground after the socket dropped in the background', async () => {
    const channel = createFakeChannel();
    const {store} = await openList(channel);
    store.dispatch(foregroundChanged(false));
    store.dispatch((_dispatch, _getState, {realtime}) => realtime.disconnect());
    const missedMessage = channel.addMessage();

    store.dispatch(foregroundChanged(true));

    await waitForMessages(store, [missedMessage]);
    expect(selectIsConnected(store.getState())).toBe(true);
  });

  test('a message whose ack was lost appears once and leaves the outbox', async () => {
    const channel = createFakeChannel();
    const {store} = await openList(channel);
    store.dispatch(
      queueMessage(
        {target: {conversationId: 'dispatch'}, parentId: null},
        {body: 'hello', mentionIds: []},
      ),
    );
    const [{clientId}] = selectOutboxItems(store.getState());
    const storedCopy = channel.addMessage({clientId, authorId: 'maria', body: 'hello'});

    channel.transport.setSocketReachable(false);
    channel.transport.setSocketReachable(true);

    await waitForMessages(store, [storedCopy]);
    expect(selectOutboxItems(store.getState())).toEqual([]);
  });
});

describe('pages', () => {
  test('a list opened at an old message pages both ways', async () => {
    const channel = createFakeChannel();
    const messages = channel.addMessages(1000);
    const location = {...MAIN_LIST, anchorId: 'message-300'};
    const {store} = await openList(channel, location);

    await store.dispatch(loadNextPage(location, 'older'));
    await store.dispatch(loadNextPage(location, 'newer'));

    expect(selectListMessages(store.getState(), location)).toEqual(messages.slice(200, 400));
  });

  test('a thread is fetched when the cached count predates its only cached reply', async () => {
    const channel = createFakeChannel();
    const thread = {...MAIN_LIST, parentId: channel.addMessage().id};
    channel.addMessage(thread);
    const {store} = await openList(channel);
    channel.transport.emitServerEvent('message:new', channel.addMessage(thread));

    store.dispatch(listOpened({location: thread, time: 0}));
    await store.dispatch(loadList(thread));

    expect(selectListMessages(store.getState(), thread)).toHaveLength(2);
  });

  test('a page that predates the cursor is brought up to date', async () => {
    const channel = createFakeChannel();
    const [outdatedMessage] = channel.addMessages(51);
    channel.updateMessage(outdatedMessage.id, {body: 'edited'});
    const {store} = await openList(channel);

    store.dispatch(
      rangeExtended({
        location: MAIN_LIST,
        items: [outdatedMessage],
        revision: 51,
        bound: 'first',
        from: 2,
        to: null,
      }),
    );

    await waitForMessages(store, channel.listMessages());
  });
});

describe('the cache', () => {
  test('an unread conversation that was never opened is readable after a cold start', async () => {
    const channel = createFakeChannel({unreadCount: 2});
    const messages = channel.addMessages(2);
    const {store, persistor, services} = await createTestStore({transport: channel.transport});
    await waitForState(store, state => Boolean(selectRange(state, MAIN_LIST)));
    await persistor.flush();

    const {store: offlineStore} = await createTestStore({services});

    expect(selectListMessages(offlineStore.getState(), MAIN_LIST)).toEqual(messages);
  });

  test('is dropped when access is lost', async () => {
    const channel = createFakeChannel();
    channel.addMessage();
    const {store} = await openList(channel);
    for (const path of ['', '/changes', '/messages']) {
      channel.transport.setHandler(`GET /conversations/dispatch${path}`, () =>
        createErrorResponse(404, 'not_found'),
      );
    }

    store.dispatch(syncRequested({reason: 'periodic'}));

    await waitForMessages(store, []);
    expect(selectCache(store.getState(), 'dispatch')).toBeUndefined();
  });

  test('is erased from storage on sign-out', async () => {
    const channel = createFakeChannel();
    channel.addMessage({body: 'gate code'});
    const {store, persistor, services} = await openList(channel);
    await persistor.flush();

    store.dispatch(signedOut({reason: 'user'}));
    await persistor.flush();

    expect([...services.storage.items.values()].join()).not.toContain('gate code');
  });
});
