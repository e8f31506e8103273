import {waitFor} from '@testing-library/react-native';

import {syncRequested} from '@core/realtime/actions';
import {buildConversation} from '@dev/testing/builders';

import {refreshConversation} from '../services/conversationSync';
import {markConversationRead} from '../services/readPositions';
import {buildPreview} from './createConversationServer';
import {createSyncedStore, DISPATCH_ROUTE, restartOffline} from './createSyncedStore';

const UNREAD_CHANNEL = buildConversation({
  revision: 3,
  unreadCount: 3,
  mentionCount: 1,
  lastMessage: buildPreview({sequence: 3}),
});
const READ_CHANNEL = {...UNREAD_CHANNEL, lastReadSequence: 3, unreadCount: 0, mentionCount: 0};
const READ_MARK = {conversationId: 'dispatch', sequence: 3};
const READ_UPDATE = {conversationId: 'dispatch', userId: 'maria', lastReadSequence: 3};

test('clears the counts before the server confirms a read', async () => {
  const {store, getConversation} = await createSyncedStore([UNREAD_CHANNEL]);

  store.dispatch(markConversationRead('dispatch', 3));

  expect(getConversation()).toEqual(READ_CHANNEL);
});

test('never moves the read position backward', async () => {
  const {server, store} = await createSyncedStore([UNREAD_CHANNEL]);

  store.dispatch(markConversationRead('dispatch', 3));
  store.dispatch(markConversationRead('dispatch', 2));

  expect(server.listClientEvents('read:mark')).toEqual([READ_MARK]);
});

test('delivers an offline read after a restart and a reconnection', async () => {
  const context = await createSyncedStore([UNREAD_CHANNEL]);
  context.server.setSocketReachable(false);
  context.store.dispatch(markConversationRead('dispatch', 3));

  const {transport} = await restartOffline(context);
  transport.setSocketReachable(true);

  expect(transport.listClientEvents('read:mark')).toEqual([READ_MARK]);
});

test('does not resend a confirmed read', async () => {
  const {server, store} = await createSyncedStore([UNREAD_CHANNEL]);
  store.dispatch(markConversationRead('dispatch', 3));
  server.emitServerEvent('read:update', READ_UPDATE);

  store.dispatch(syncRequested({reason: 'periodic'}));

  expect(server.listClientEvents('read:mark')).toHaveLength(1);
});

test('keeps an unconfirmed read when the conversation is refetched', async () => {
  const {store, getConversation} = await createSyncedStore([UNREAD_CHANNEL]);
  store.dispatch(markConversationRead('dispatch', 3));

  await store.dispatch(refreshConversation('dispatch'));

  expect(getConversation()).toEqual(READ_CHANNEL);
});

test('discards a response that predates a read on another device', async () => {
  const {server, store, getConversation} = await createSyncedStore([UNREAD_CHANNEL]);
  server.setHandler(DISPATCH_ROUTE, () => {
    server.saveConversation(READ_CHANNEL);
    server.emitServerEvent('read:update', READ_UPDATE);
    return UNREAD_CHANNEL;
  });

  await store.dispatch(refreshConversation('dispatch'));

  expect(getConversation()).toEqual(READ_CHANNEL);
});

test('refetches the counts after a partial read on another device', async () => {
  const {server, getConversation} = await createSyncedStore([UNREAD_CHANNEL]);
  server.saveConversation({...UNREAD_CHANNEL, lastReadSequence: 2, unreadCount: 1});

  server.emitServerEvent('read:update', {...READ_UPDATE, lastReadSequence: 2});

  await waitFor(() => expect(getConversation()?.unreadCount).toBe(1));
});

test('ignores another user’s read position', async () => {
  const {server, getConversation} = await createSyncedStore([UNREAD_CHANNEL]);

  server.emitServerEvent('read:update', {...READ_UPDATE, userId: 'luis'});

  expect(getConversation()).toEqual(UNREAD_CHANNEL);
});

test('shows no badge on device A after a read on device B while A was offline', async () => {
  const {server, getConversation} = await createSyncedStore([UNREAD_CHANNEL]);
  server.setSocketReachable(false);
  server.saveConversation(READ_CHANNEL);

  server.setSocketReachable(true);

  await waitFor(() => expect(getConversation()).toEqual(READ_CHANNEL));
});
