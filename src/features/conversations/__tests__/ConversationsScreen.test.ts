import {act, screen} from '@testing-library/react-native';

import type {Conversation, Role} from '@core/api/generated';
import {buildConversation, buildPage, buildSession, buildUser} from '@dev/testing/builders';
import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {pressButton} from '@dev/testing/pressControl';
import {renderScreen} from '@dev/testing/renderWithProviders';
import {draftChanged, queueMessage} from '@features/outbox';

import {buildPreview, createConversationServer} from './createConversationServer';
import {expectOpenConversation, pressControl} from './screenActions';

const DESTINATION = {target: {conversationId: 'dispatch'}, parentId: null};
const DM = buildConversation({id: 'dm', kind: 'dm', visibility: 'private', name: null});

function renderList(conversations: Conversation[], role: Role = 'dispatcher') {
  const options = {
    transport: createConversationServer(conversations),
    session: buildSession({user: buildUser({role})}),
  };
  return renderScreen('Tabs', {screen: 'Conversations'}, options);
}

test.each([
  ['Luis: Message 1', {}],
  ['You: Message 1', {authorId: 'maria'}],
  ['Luis: POD-1001.pdf', {body: '', fileName: 'POD-1001.pdf'}],
])('shows the preview "%s"', async (expectedText, fields) => {
  await renderList([buildConversation({lastMessage: buildPreview(fields)})]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('announces a row’s unread and mention counts', async () => {
  await renderList([buildConversation({unreadCount: 5, mentionCount: 1})]);

  expect(await screen.findByLabelText(/^dispatch, 5 unread, 1 mention/)).toBeOnTheScreen();
});

test('counts a muted conversation in the tab badge only if it mentions the user', async () => {
  await renderList([
    buildConversation({id: 'yard', notifyLevel: 'muted', unreadCount: 2}),
    buildConversation({id: 'shop', notifyLevel: 'muted', unreadCount: 2, mentionCount: 1}),
  ]);

  expect(await screen.findByRole('tab', {name: 'Conversations, 1 unread'})).toBeOnTheScreen();
});

test('marks a conversation that has a draft', async () => {
  const {store} = await renderList([buildConversation()]);

  await act(async () =>
    store.dispatch(
      draftChanged({destination: DESTINATION, draft: {text: 'Grab the empty', mentions: []}}),
    ),
  );

  expect(await screen.findByText('Draft Grab the empty')).toBeOnTheScreen();
});

test('marks a conversation whose message was refused', async () => {
  const {store, transport} = await renderList([buildConversation()]);
  await act(async () =>
    store.dispatch(queueMessage(DESTINATION, {body: 'On my way', mentionIds: []})),
  );
  const [{clientId}] = transport.listClientEvents('message:send');
  const error = {code: 'channel_archived', message: 'archived'} as const;

  await act(async () =>
    transport.emitServerEvent('message:ack', {event: 'message:send', clientId, error}),
  );

  expect(await screen.findByText('Not sent On my way')).toBeOnTheScreen();
});

test.each([
  ['Unread', 'DR-1001'],
  ['Channels', 'dispatch'],
  ['Loads', 'DR-1001'],
  ['DMs', 'Luis Ortega'],
])('the %s filter lists only %s', async (filter, expectedTitle) => {
  const loadChannel = buildConversation({
    id: 'load',
    name: 'DR-1001',
    linkType: 'load',
    linkId: 'L1',
    unreadCount: 1,
  });
  await renderList([buildConversation(), loadChannel, DM]);

  await pressControl('radio', filter);

  expect(screen.getByLabelText(/No messages yet/)).toHaveTextContent(expectedTitle, {exact: false});
});

test('an operator shortcut opens the DM with that operator', async () => {
  const {navigation, transport} = await renderList([buildConversation()]);
  transport.setHandler('POST /conversations', () => ({...DM, memberIds: ['maria', 'billing']}));

  await pressControl('button', 'Message the Billing operator');

  await expectOpenConversation(navigation, 'dm');
  expect(transport.listRequests('POST /conversations')[0].body).toEqual({
    kind: 'dm',
    memberIds: ['billing'],
  });
});

test('offers office staff of an empty org to create the first channel', async () => {
  const {navigation} = await renderList([]);

  await pressControl('button', 'Create your first channel');

  expect(navigation.getCurrentRoute()?.name).toBe('NewChannel');
});

test('does not offer a driver to create a channel', async () => {
  await renderList([], 'driver');

  await screen.findByRole('button', {name: 'Send a direct message'});

  expect(screen.queryByText('Create your first channel')).toBeNull();
});

test('offers a new member of an org with channels to browse them', async () => {
  await renderList([buildConversation({memberIds: ['luis']})]);

  expect(await screen.findByRole('button', {name: 'Browse channels'})).toBeOnTheScreen();
});

test('Retry loads the list after a failed first load', async () => {
  const transport = createConversationServer([buildConversation()]);
  transport.setHandler('GET /conversations', () => createErrorResponse(500, 'internal_error'));
  await renderScreen('Tabs', {screen: 'Conversations'}, {transport});
  await screen.findByText('Couldn’t load conversations');
  transport.setHandler('GET /conversations', () => buildPage([buildConversation()]));

  await pressControl('button', 'Retry');

  expect(await screen.findByText('dispatch')).toBeOnTheScreen();
});

test('opens a failed message of a conversation that the user can no longer read', async () => {
  const {store, transport} = await renderList([DM]);
  transport.setHandler('GET /conversations/dispatch', () => createErrorResponse(404, 'not_found'));
  await act(async () =>
    store.dispatch(queueMessage(DESTINATION, {body: 'Seal 88213', mentionIds: []})),
  );
  const [{clientId}] = transport.listClientEvents('message:send');
  const error = {code: 'not_found', message: ''};
  await act(async () =>
    transport.emitServerEvent('message:ack', {event: 'message:send', clientId, error}),
  );

  await pressButton('Review');

  expect(await screen.findByText('Seal 88213')).toBeOnTheScreen();
});
