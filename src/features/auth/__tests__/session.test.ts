import {buildSession} from '@dev/testing/builders';
import {createTestStore} from '@dev/testing/createTestStore';

import {TOKEN_STORAGE_KEY} from '../services/session';
import {selectToken, signedOut} from '../state/authSlice';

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
