import {buildPushMessage} from '@dev/fakes/buildPushMessage';
import {buildSession} from '@dev/testing/builders';
import {createTestStore} from '@dev/testing/createTestStore';

import {TOKEN_STORAGE_KEY} from '../services/session';
import {selectSignOutReason, selectToken, signedOut} from '../state/authSlice';

const session = buildSession({token: 'secret-token'});

test('restores the session after a restart', async () => {
  const {services, persistor} = await createTestStore({session});
  await persistor.flush();

  const {store} = await createTestStore({services, session: null});

  expect(selectToken(store.getState())).toBe('secret-token');
});

test('keeps the token out of unencrypted storage', async () => {
  const {services, persistor} = await createTestStore({session});

  await persistor.flush();

  expect(await services.storage.getItem('persist:auth')).not.toContain('secret-token');
});

test('erases the token at sign-out', async () => {
  const {store, services} = await createTestStore({session});

  store.dispatch(signedOut({reason: 'user'}));

  expect(await services.secureStorage.getItem(TOKEN_STORAGE_KEY)).toBeNull();
});

test('signs out at launch when the token is missing', async () => {
  const {services, persistor} = await createTestStore({session});
  await persistor.flush();
  await services.secureStorage.removeItem(TOKEN_STORAGE_KEY);

  const {store} = await createTestStore({services, session: null});

  expect(selectSignOutReason(store.getState())).toBe('unauthorized');
});

test.each(['user', 'unauthorized'])(
  'erases downloads and notifications for reason=%s',
  async reason => {
    const {store, services} = await createTestStore();
    await services.fileStore.downloadFile({url: 'https://outgate.test/pod', cacheKey: 'pod.pdf'});
    await services.notifications.displayNotification(buildPushMessage());

    store.dispatch(signedOut({reason}));

    expect(services.fileStore.downloadUris.size).toBe(0);
    expect(services.notifications.displayedMessages).toEqual([]);
  },
);

test.each([
  ['erases', 'user', 0],
  ['keeps', 'unauthorized', 1],
])('%s the saved files of the outbox for reason=%s', async (_name, reason, expectedFileCount) => {
  const {store, services} = await createTestStore();
  await services.fileStore.saveFile({uri: 'file:///picked/pod.pdf', name: 'pod.pdf'}, 'pod.pdf');

  store.dispatch(signedOut({reason}));

  expect(services.fileStore.savedFiles.size).toBe(expectedFileCount);
});
