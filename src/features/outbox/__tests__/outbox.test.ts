import {buildConversation, buildMessage, buildSession, buildUser} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {createTestStore, measureStoredBytes, waitForState} from '@dev/testing/createTestStore';
import {sessionStarted, signedOut} from '@features/auth';
import {syncConversations} from '@features/conversations';

import {itemRetried, queueMessage, selectOutboxItems, storedMessagesFetched} from '..';
import {ACK_TIMEOUT_MS} from '../services/sendSteps';

const CHANNEL = {target: {conversationId: 'dispatch'}, parentId: null};
const LOAD_CHANNEL = {target: {loadId: 'L1'}, parentId: null};
const ALL_ATTEMPTS_MS = 4 * ACK_TIMEOUT_MS;

async function createOutbox(options = {}) {
  const context = await createTestStore(options);
  const {store, transport} = context;
  const listItems = () => selectOutboxItems(store.getState());
  const buildStoredCopy = (fields = {}) =>
    buildMessage({clientId: listItems()[0].clientId, authorId: 'maria', ...fields});

  async function emitAck(fields) {
    transport.emitServerEvent('message:ack', {clientId: listItems()[0].clientId, ...fields});
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    ...context,
    listItems,
    buildStoredCopy,
    queueText: (body, destination = CHANNEL) =>
      store.dispatch(queueMessage(destination, {body, mentionIds: []})),
    listSentBodies: () => transport.listClientEvents('message:send').map(event => event.body),
    ackFirstItem: () => emitAck({message: buildStoredCopy()}),
    refuseFirstItem: code => emitAck({event: 'message:send', error: {code, message: code}}),
  };
}

describe('order', () => {
  test('the second message waits for the ack of the first', async () => {
    const outbox = await createOutbox();

    outbox.queueText('first');
    outbox.queueText('second');
    expect(outbox.listSentBodies()).toEqual(['first']);

    await outbox.ackFirstItem();
    expect(outbox.listSentBodies()).toEqual(['first', 'second']);
  });

  test('a delayed message does not block another conversation', async () => {
    const outbox = await createOutbox();

    outbox.queueText('first');
    outbox.queueText('second', {target: {conversationId: 'yard'}, parentId: null});

    expect(outbox.listSentBodies()).toEqual(['first', 'second']);
  });

  test('a failed message stops blocking later ones', async () => {
    const outbox = await createOutbox();
    outbox.queueText('first');
    outbox.queueText('second');

    await outbox.refuseFirstItem('unknown_link');

    expect(outbox.listSentBodies()).toEqual(['first', 'second']);
  });
});

describe('attempts', () => {
  test('a message fails after three attempts that share one clientId', async () => {
    const outbox = await createOutbox();
    outbox.queueText('hello');

    await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

    const [{clientId, sendState}] = outbox.listItems();
    expect(sendState).toBe('failed');
    expect(outbox.transport.listClientEvents('message:send')).toMatchObject([
      {clientId},
      {clientId},
      {clientId},
    ]);
  });

  test('Retry sends a message that failed three times', async () => {
    const outbox = await createOutbox();
    outbox.queueText('hello');
    await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

    outbox.store.dispatch(itemRetried(outbox.listItems()[0].clientId));

    expect(outbox.listSentBodies()).toHaveLength(4);
    expect(outbox.listItems()).toMatchObject([{sendState: 'pending'}]);
  });

  test('time without a connection uses no attempt', async () => {
    const outbox = await createOutbox();
    outbox.queueText('hello');

    outbox.transport.setSocketReachable(false);
    await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

    expect(outbox.listItems()).toMatchObject([{sendState: 'pending', failedAttemptCount: 0}]);
  });

  test.each(['rate_limited', 'service_unavailable'])('%s uses no attempt', async code => {
    const outbox = await createOutbox();
    outbox.queueText('hello');

    for (let refusalCount = 0; refusalCount < 4; refusalCount++) {
      await outbox.refuseFirstItem(code);
      await jest.advanceTimersByTimeAsync(10_000);
    }

    expect(outbox.listSentBodies()).toHaveLength(5);
    expect(outbox.listItems()).toMatchObject([{sendState: 'pending', failedAttemptCount: 0}]);
  });

  test('a reply to a reply fails at once with its reason and its text', async () => {
    const outbox = await createOutbox();
    outbox.queueText('hello', {...CHANNEL, parentId: 'reply'});

    await outbox.refuseFirstItem('nested_reply');

    expect(outbox.listItems()).toMatchObject([
      {sendState: 'failed', errorCode: 'nested_reply', body: 'hello'},
    ]);
  });
});

describe('a lost ack', () => {
  test('the live event settles the item, and nothing is sent again', async () => {
    const outbox = await createOutbox();
    outbox.queueText('hello');

    outbox.transport.emitServerEvent('message:new', outbox.buildStoredCopy());
    await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

    expect(outbox.listItems()).toEqual([]);
    expect(outbox.listSentBodies()).toEqual(['hello']);
  });

  test('a fetched copy settles a failed item', async () => {
    const outbox = await createOutbox();
    outbox.queueText('hello');
    await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

    outbox.store.dispatch(storedMessagesFetched([outbox.buildStoredCopy()]));

    expect(outbox.listItems()).toEqual([]);
  });

  test("another author's message with the same clientId settles nothing", async () => {
    const outbox = await createOutbox();
    outbox.queueText('hello');

    outbox.transport.emitServerEvent('message:new', outbox.buildStoredCopy({authorId: 'luis'}));

    expect(outbox.listItems()).toHaveLength(1);
  });
});

describe('a load target', () => {
  test('is sent to the load channel after reconnecting', async () => {
    const {store, transport, queueText} = await createOutbox();
    transport.setHandler('POST /loads/L1/channel', () => buildConversation({id: 'load-channel'}));
    transport.setSocketReachable(false);
    queueText('Arrived', LOAD_CHANNEL);

    transport.setSocketReachable(true);
    await waitForState(store, state => 'conversationId' in selectOutboxItems(state)[0].target);

    expect(transport.listClientEvents('message:send')).toMatchObject([
      {conversationId: 'load-channel', body: 'Arrived'},
    ]);
  });

  test('is sent before a later message to its cached channel', async () => {
    const {transport} = createFakeChannel({linkType: 'load', linkId: 'L1'});
    const outbox = await createOutbox({transport});
    await outbox.store.dispatch(syncConversations());
    transport.setSocketReachable(false);
    outbox.queueText('first', LOAD_CHANNEL);
    outbox.queueText('second', CHANNEL);

    transport.setSocketReachable(true);

    expect(outbox.listSentBodies()).toEqual(['first']);
  });

  test('fails when the load no longer exists', async () => {
    const outbox = await createOutbox();
    outbox.transport.setHandler('POST /loads/L1/channel', () =>
      createErrorResponse(404, 'not_found'),
    );

    outbox.queueText('Arrived', LOAD_CHANNEL);
    await waitForState(outbox.store, state => selectOutboxItems(state)[0].sendState === 'failed');

    expect(outbox.listItems()).toMatchObject([{errorCode: 'not_found'}]);
  });
});

describe('persistence', () => {
  test('a pending message is sent after a restart', async () => {
    const outbox = await createOutbox();
    outbox.transport.setSocketReachable(false);
    outbox.queueText('hello');
    await outbox.persistor.flush();

    const restartedOutbox = await createOutbox({services: outbox.services});

    expect(restartedOutbox.listSentBodies()).toEqual(['hello']);
  });

  test.each([
    {reason: 'unauthorized', nextUserId: 'maria', expectedBodies: ['hello']},
    {reason: 'unauthorized', nextUserId: 'luis', expectedBodies: []},
    {reason: 'user', nextUserId: 'maria', expectedBodies: []},
  ])(
    'after a sign-out with reason $reason, $nextUserId sends $expectedBodies',
    async ({reason, nextUserId, expectedBodies}) => {
      const outbox = await createOutbox();
      outbox.transport.setSocketReachable(false);
      outbox.queueText('hello');

      outbox.store.dispatch(signedOut({reason}));
      outbox.transport.setSocketReachable(true);
      outbox.store.dispatch(sessionStarted(buildSession({user: buildUser({id: nextUserId})})));

      expect(outbox.listSentBodies()).toEqual(expectedBodies);
    },
  );

  test('a full outbox refuses a message before its entry passes 1 MB', async () => {
    const outbox = await createOutbox();

    const errorCodes = Array.from({length: 100}, () => outbox.queueText('提'.repeat(4000)));

    expect(errorCodes.at(-1)).toBe('outbox_full');
    expect(await measureStoredBytes(outbox, 'outbox')).toBeLessThan(1_000_000);
  });
});
