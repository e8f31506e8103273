import {waitFor} from '@testing-library/react-native';

import {buildConversation, buildMessage, buildPage, buildUser} from '@dev/testing/builders';
import {signedOut} from '@features/auth';

import {refreshConversation, syncConversations} from '../services/conversationSync';
import {refreshDirectory} from '../services/directorySync';
import {selectMemberName, selectMembersById} from '../state/directorySlice';
import {selectJoinedConversations, selectLoadChannel} from '../state/selectors';
import {USERS} from './createConversationServer';
import {createSyncedStore, DISPATCH_ROUTE} from './createSyncedStore';

test('drops a conversation whose removal event was lost', async () => {
  const {server, store, getConversation} = await createSyncedStore();
  server.revokeAccess('dispatch');

  await store.dispatch(syncConversations());

  expect(getConversation()).toBeUndefined();
});

test('picks up a notification level that was set on another device', async () => {
  const {server, store, getConversation} = await createSyncedStore();
  server.saveConversation(buildConversation({notifyLevel: 'muted'}));

  await store.dispatch(syncConversations());

  expect(getConversation()?.notifyLevel).toBe('muted');
});

test('refetches the list instead of each of many outdated conversations', async () => {
  const {server, store} = await createSyncedStore([]);
  for (let index = 0; index < 30; index++) {
    server.saveConversation(buildConversation({id: `channel-${index}`}));
  }

  await store.dispatch(syncConversations());

  expect(selectJoinedConversations(store.getState())).toHaveLength(30);
  expect(server.listRequests('GET /conversations/channel-0')).toEqual([]);
});

test('discards a response that arrives after sign-out', async () => {
  const {server, store, getConversation} = await createSyncedStore([]);
  server.setHandler(DISPATCH_ROUTE, () => {
    store.dispatch(signedOut({reason: 'user'}));
    return buildConversation();
  });

  await store.dispatch(refreshConversation('dispatch'));

  expect(getConversation()).toBeUndefined();
});

test('selects a load’s public channel and not a private channel linked to it', async () => {
  const link = {linkType: 'load', linkId: 'L1'} as const;

  const {store} = await createSyncedStore([
    buildConversation({...link, id: 'private', visibility: 'private'}),
    buildConversation({...link, id: 'public'}),
  ]);

  expect(selectLoadChannel(store.getState(), 'L1')?.id).toBe('public');
});

test('fetches the name of an author who is missing from the directory', async () => {
  const {server, store} = await createSyncedStore();
  server.setHandler('GET /users', () =>
    buildPage([...USERS, buildUser({id: 'tom', displayName: 'Tom Novak'})]),
  );

  server.emitServerEvent('message:new', buildMessage({authorId: 'tom'}));

  await waitFor(() => expect(selectMemberName(store.getState(), 'tom')).toBe('Tom Novak'));
});

test('keeps the identity of an unchanged directory', async () => {
  const {store} = await createSyncedStore();
  const membersById = selectMembersById(store.getState());

  await store.dispatch(refreshDirectory());

  expect(selectMembersById(store.getState())).toBe(membersById);
});
