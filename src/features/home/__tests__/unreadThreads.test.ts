import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildPage, buildUnreadThread} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {renderScreen} from '@dev/testing/renderWithProviders';

function serveUnreadThreads(transport, unreadThreads) {
  transport.setHandler('GET /home', () => ({escalations: [], unreadThreads}));
}

function renderHome(unreadThreads) {
  const {transport} = createFakeChannel();
  transport.setHandler('GET /loads', () => buildPage([]));
  serveUnreadThreads(transport, unreadThreads);
  return renderScreen('Tabs', {screen: 'Home'}, {transport});
}

test('a new reply replaces the all-clear state', async () => {
  const {transport} = await renderHome([]);
  await screen.findByText('All clear');
  serveUnreadThreads(transport, [buildUnreadThread()]);

  const change = {conversationId: 'dispatch', parentId: 'message-1', hasUnread: true};
  await act(async () => transport.emitServerEvent('thread:update', change));

  expect(await screen.findByText('You have new messages')).toBeOnTheScreen();
  expect(screen.queryByText('You’re caught up')).toBeNull();
});

test('a row opens its thread', async () => {
  const {navigation} = await renderHome([buildUnreadThread({unreadCount: 2})]);
  const name = /^Luis Ortega replied in dispatch, 2 unread, Door 12/;
  const row = await screen.findByRole('button', {name});

  await act(async () => fireEvent.press(row));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: {conversationId: 'dispatch', parentId: 'message-1'},
  });
});

test('a row describes a file sent in a direct message', async () => {
  await renderHome([buildUnreadThread({conversationName: null, body: ''})]);

  const name = /^Luis Ortega replied, 1 unread, Sent a file/;
  expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
});
