import {waitFor} from '@testing-library/react-native';

import {conversationRemoved} from '@core/realtime/actions';
import {buildMessage, buildUnreadThread} from '@dev/testing/builders';
import {createErrorResponse, createFakeTransport} from '@dev/testing/createFakeTransport';
import {createTestStore, waitForState} from '@dev/testing/createTestStore';
import {signedOut} from '@features/auth';

import {sendThreadReads} from '../services/threadReads';
import {selectUnreadThreads, threadRead} from '../state/threadsSlice';

const READ_ROUTE = 'PUT /messages/message-1/read-position';
const READ = {parentId: 'message-1', sequence: 2};

async function createStoreWithThread() {
  const transport = createFakeTransport();
  transport.setHandler('GET /home', () => ({
    escalations: [],
    unreadThreads: [buildUnreadThread()],
  }));
  const context = await createTestStore({transport});
  await waitForState(context.store, state => selectUnreadThreads(state).length === 1);
  return {...context, listThreads: () => selectUnreadThreads(context.store.getState())};
}

test('an unread thread is restored after an offline restart', async () => {
  const {persistor, services} = await createStoreWithThread();
  await persistor.flush();

  const {store} = await createTestStore({services});

  await waitFor(() => expect(selectUnreadThreads(store.getState())).toEqual([buildUnreadThread()]));
});

test.each([
  ['it is read offline', threadRead(READ)],
  ['access is lost', conversationRemoved({conversationId: 'dispatch'})],
  ['the user signs out', signedOut({reason: 'user'})],
])('a thread is removed when %s', async (_description, action) => {
  const {store, listThreads} = await createStoreWithThread();

  store.dispatch(action);

  expect(listThreads()).toEqual([]);
});

test('a thread stays unread when only an earlier reply is read', async () => {
  const {store, listThreads} = await createStoreWithThread();

  store.dispatch(threadRead({...READ, sequence: 1}));

  expect(listThreads()).toHaveLength(1);
});

test('a thread is removed when its reply is deleted', async () => {
  const {transport, listThreads} = await createStoreWithThread();
  transport.setHandler('GET /home', () => ({escalations: [], unreadThreads: []}));

  transport.emitServerEvent('message:update', buildMessage({...READ, deleted: true}));

  await waitFor(() => expect(listThreads()).toEqual([]));
});

test('an offline read is sent after a restart', async () => {
  const {store, persistor, services} = await createStoreWithThread();
  store.dispatch(threadRead(READ));
  await store.dispatch(sendThreadReads());
  await persistor.flush();

  const {transport} = await createTestStore({services});

  await waitFor(() =>
    expect(transport.listRequests(READ_ROUTE)).toMatchObject([{body: {sequence: 2}}]),
  );
});

test.each([
  ['stored', () => null],
  ['refused with 404', () => createErrorResponse(404, 'not_found')],
])('a read that the server %s is final', async (_description, handler) => {
  const {store, transport, listThreads} = await createStoreWithThread();
  transport.setHandler(READ_ROUTE, handler);
  store.dispatch(threadRead(READ));
  await store.dispatch(sendThreadReads());

  await store.dispatch(sendThreadReads());

  expect(transport.listRequests(READ_ROUTE)).toHaveLength(1);
  expect(listThreads()).toEqual([]);
});
