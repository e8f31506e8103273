import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {pressButton} from '@dev/testing/pressControl';

import {flushListLayout, getComposer, renderConversation} from './renderConversation';

test.each([
  ['an empty body', '  \n', 'Type a message first.'],
  ['4,001 characters', 'x'.repeat(4001), 'A message can have up to 4,000 characters.'],
  ['a NUL', 'gate\0code', /hidden character/],
])('%s gets an error and stays in the composer', async (_description, text, expectedError) => {
  const {transport} = await renderConversation(createFakeChannel());
  fireEvent.changeText(getComposer(), text);

  await pressButton('Send');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(getComposer()).toHaveProp('value', text);
  expect(transport.listClientEvents('message:send')).toEqual([]);
});

test('the counter counts an emoji as one character', async () => {
  await renderConversation(createFakeChannel());

  fireEvent.changeText(getComposer(), '🚛'.repeat(3990));

  expect(screen.getByText('10 characters left')).toBeOnTheScreen();
});

test('a refused message shows its text, its reason and Retry', async () => {
  const {transport} = await renderConversation(createFakeChannel());
  fireEvent.changeText(getComposer(), 'On my way');
  await pressButton('Send');
  const [{clientId}] = transport.listClientEvents('message:send');
  const error = {code: 'nested_reply', message: ''};

  await act(async () => transport.emitServerEvent('message:ack', {clientId, error}));
  await flushListLayout();

  expect(screen.getByText('On my way')).toBeOnTheScreen();
  expect(screen.getByText(/A reply can’t have its own thread/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('a picked mention is completed and sent with its id', async () => {
  const {transport} = await renderConversation(createFakeChannel());
  fireEvent.changeText(getComposer(), 'thanks @ORT');

  await pressButton(/^Mention Luis Ortega/);
  await pressButton('Send');

  expect(transport.listClientEvents('message:send')).toMatchObject([
    {body: 'thanks @Luis Ortega', mentionIds: ['luis']},
  ]);
});

test('an email address opens no mention picker', async () => {
  await renderConversation(createFakeChannel());

  fireEvent.changeText(getComposer(), 'ap@bill');

  expect(screen.queryByRole('button', {name: /^Mention Billing/})).toBeNull();
});

test('mentioning Billing in a public channel says who can see it', async () => {
  await renderConversation(createFakeChannel(), {initialText: '@billing send invoice'});

  expect(screen.getByText('Everyone at Baymark Drayage can see this')).toBeOnTheScreen();
});

test('an edit that cannot be saved keeps its text', async () => {
  const channel = createFakeChannel();
  channel.addMessage({authorId: 'maria', body: 'Door 4'});
  await renderConversation(channel);
  fireEvent(screen.getByText('Door 4'), 'accessibilityAction', {nativeEvent: {actionName: 'Edit'}});
  fireEvent.changeText(getComposer(), 'Door 5');

  await pressButton('Save');

  expect(await screen.findByText(/Can’t reach Outgate/)).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('Door 5');
});

test('an archived channel has no composer', async () => {
  await renderConversation(createFakeChannel({archived: true}));

  expect(screen.getByText(/You can still read and search it/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a public channel offers Join to a non-member', async () => {
  await renderConversation(createFakeChannel({memberIds: ['luis']}));

  expect(screen.getByRole('button', {name: 'Join'})).toBeOnTheScreen();
});
