import {act, screen} from '@testing-library/react-native';

import {foregroundChanged} from '@core/realtime/connectionSlice';
import {buildUnreadThread} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';

import {flushListLayout, renderConversation} from './renderConversation';

const READ_ROUTE = 'PUT /messages/message-1/read-position';

function renderUnreadThreadParent() {
  const channel = createFakeChannel();
  channel.addMessage({parentId: channel.addMessage().id});
  const home = {escalations: [], unreadThreads: [buildUnreadThread()]};
  channel.transport.setHandler('GET /home', () => home);
  channel.transport.setHandler(READ_ROUTE, () => null);
  return renderConversation(channel);
}

async function openThread(navigation) {
  const params = {conversationId: 'dispatch', parentId: 'message-1'};
  await act(async () => navigation.navigate('Thread', params));
  await flushListLayout();
}

test('a conversation shows the new replies of a thread without reading them', async () => {
  const {transport} = await renderUnreadThreadParent();

  expect(screen.getByRole('button', {name: /^1 reply · 1 new/})).toBeOnTheScreen();
  expect(transport.listRequests(READ_ROUTE)).toEqual([]);
});

test('viewing a thread marks it read up to its latest reply', async () => {
  const {navigation, transport} = await renderUnreadThreadParent();

  await openThread(navigation);

  expect(transport.listRequests(READ_ROUTE)).toMatchObject([{body: {sequence: 2}}]);
});

test('a thread stays unread while the app is in the background', async () => {
  const {navigation, store, transport} = await renderUnreadThreadParent();
  await act(async () => store.dispatch(foregroundChanged(false)));

  await openThread(navigation);

  expect(screen.getByText('Message 2')).toBeOnTheScreen();
  expect(transport.listRequests(READ_ROUTE)).toEqual([]);
});
