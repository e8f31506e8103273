import {AppState} from 'react-native';

import {createTestStore} from '@dev/testing/createTestStore';
import {queueMessage} from '@features/outbox';

import {flushOnAppStateChange} from '../flushOnAppStateChange';

const DESTINATION = {target: {conversationId: 'dispatch'}, parentId: null};

test.each(['inactive', 'background'])('stores the outbox with no timer when %s', async appState => {
  const {store, persistor, services} = await createTestStore();
  flushOnAppStateChange(persistor);
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  store.dispatch(queueMessage(DESTINATION, {body: 'At the gate', mentionIds: []}));

  emitAppState(appState);

  expect(services.storage.items.get('persist:outbox')).toContain('At the gate');
});
