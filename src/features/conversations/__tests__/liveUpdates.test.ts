import {waitFor} from '@testing-library/react-native';

import {buildConversation, buildMessage} from '@dev/testing/builders';

import {syncConversations} from '../services/conversationSync';
import {buildPreview} from './createConversationServer';
import {createSyncedStore, DISPATCH_ROUTE} from './createSyncedStore';

const UNREAD_CHANNEL = buildConversation({
  revision: 1,
  unreadCount: 1,
  lastMessage: buildPreview(),
});
const DELETION = buildMessage({revision: 2, deleted: true, body: ''});

test('counts a new message without requesting the conversation', async () => {
  const {server, store, getConversation} = await createSyncedStore();
  server.saveConversation(UNREAD_CHANNEL);

  server.emitServerEvent('message:new', buildMessage());
  await store.dispatch(syncConversations());

  expect(getConversation()).toEqual(UNREAD_CHANNEL);
  expect(server.listRequests(DISPATCH_ROUTE)).toEqual([]);
});

test('counts a mention of the user', async () => {
  const {server, getConversation} = await createSyncedStore();

  server.emitServerEvent('message:new', buildMessage({mentionIds: ['maria']}));

  expect(getConversation()?.mentionCount).toBe(1);
});

test('counts a repeated event once', async () => {
  const {server, getConversation} = await createSyncedStore();

  server.emitServerEvent('message:new', buildMessage());
  server.emitServerEvent('message:new', buildMessage());

  expect(getConversation()?.unreadCount).toBe(1);
});

test.each([
  ['the user’s own message', {authorId: 'maria'}],
  ['a thread reply', {parentId: 'parent'}],
])('does not count %s', async (_description, fields) => {
  const {server, getConversation} = await createSyncedStore();

  server.emitServerEvent('message:new', buildMessage(fields));

  expect(getConversation()).toMatchObject({revision: 1, unreadCount: 0});
});

test('clears the badge when the only unread message is deleted', async () => {
  const {server, getConversation} = await createSyncedStore([UNREAD_CHANNEL]);
  server.saveConversation(buildConversation({revision: 2}));

  server.emitServerEvent('message:update', DELETION);

  await waitFor(() => expect(getConversation()).toMatchObject({unreadCount: 0, lastMessage: null}));
});

test('removes deleted text from the preview before the refetch returns', async () => {
  const {server, getConversation} = await createSyncedStore([UNREAD_CHANNEL]);

  server.emitServerEvent('message:update', DELETION);

  expect(getConversation()?.lastMessage?.body).toBe('');
});

test('makes at most two requests for a burst of messages after a lost event', async () => {
  const {server, store} = await createSyncedStore();
  server.saveConversation(buildConversation({revision: 50}));

  for (let sequence = 2; sequence <= 50; sequence++) {
    server.emitServerEvent('message:new', buildMessage({sequence}));
  }
  await waitFor(() => expect(server.listRequests(DISPATCH_ROUTE).length).toBeGreaterThan(0));
  await store.dispatch(syncConversations());

  expect(server.listRequests(DISPATCH_ROUTE).length).toBeLessThanOrEqual(2);
});

test('ignores the events of a public channel that the user has not joined', async () => {
  const {server, store} = await createSyncedStore([buildConversation({memberIds: ['luis']})]);

  server.emitServerEvent('message:new', buildMessage());
  server.emitServerEvent('conversation:update', {
    conversationId: 'dispatch',
    memberUserIds: ['luis'],
  });
  await store.dispatch(syncConversations());

  expect(server.listRequests(DISPATCH_ROUTE)).toEqual([]);
});

test('counts a message that arrives while its new conversation is being fetched', async () => {
  const {server, getConversation} = await createSyncedStore([]);
  server.setHandler(DISPATCH_ROUTE, () => {
    server.saveConversation(UNREAD_CHANNEL);
    server.emitServerEvent('message:new', buildMessage());
    return buildConversation();
  });

  server.emitServerEvent('conversation:update', {
    conversationId: 'dispatch',
    memberUserIds: ['maria'],
  });

  await waitFor(() => expect(getConversation()?.unreadCount).toBe(1));
});

test('drops a conversation when the user is removed from it', async () => {
  const {server, getConversation} = await createSyncedStore();
  server.revokeAccess('dispatch');

  server.emitServerEvent('conversation:update', {conversationId: 'dispatch', memberUserIds: []});

  await waitFor(() => expect(getConversation()).toBeUndefined());
});
