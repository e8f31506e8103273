import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildConversation, buildLoad, buildOperator, buildPage} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {buildPostedAction} from '@dev/testing/operatorBuilders';
import {renderScreen} from '@dev/testing/renderWithProviders';

const COMMAND = buildOperator({id: 'command', name: 'Command', domain: 'command'});

async function renderLoadDetail({operatorActions = [], operators = [buildOperator()]} = {}) {
  const channel = createFakeChannel();
  const {transport} = channel;
  transport.setHandler('GET /operators', () => buildPage(operators));
  transport.setHandler('GET /loads/L1001', () => ({...buildLoad(), files: [], operatorActions}));
  transport.setHandler('POST /loads/L1001/channel', () => buildConversation());
  const context = await renderScreen('LoadDetail', {loadId: 'L1001'}, {transport});
  await screen.findByRole('button', {name: 'Ask operator', disabled: false});
  return {...context, channel};
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

test('Ask operator posts a mention in the load channel and opens its thread', async () => {
  const {channel, transport, navigation} = await renderLoadDetail();

  await pressButton('Ask operator');
  await pressButton('Invoice status');
  await waitFor(() => expect(transport.listClientEvents('message:send')).toHaveLength(1));
  const [{clientId, body}] = transport.listClientEvents('message:send');
  const message = channel.addMessage({authorId: 'maria', clientId, body});
  await act(async () => transport.emitServerEvent('message:ack', {clientId, message}));

  expect(body).toBe('@Billing Invoice status');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: {parentId: message.id},
  });
});

test('a request typed offline is queued and the load channel opens', async () => {
  const {store, transport, navigation} = await renderLoadDetail();
  act(() => transport.setSocketReachable(false));

  await pressButton('Ask operator');
  fireEvent.changeText(await screen.findByLabelText('Ask Billing'), ' add detention ');
  await pressButton('Send request');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Conversation'));
  expect(store.getState().outbox.items).toMatchObject([{body: '@Billing add detention'}]);
});

test('the sheet says that the whole org can read the request', async () => {
  await renderLoadDetail();

  await pressButton('Ask operator');

  expect(await screen.findByText('Everyone at Baymark Drayage can see this')).toBeOnTheScreen();
});

test('the sheet omits an unavailable operator', async () => {
  await renderLoadDetail({operators: [COMMAND, buildOperator({available: false})]});

  await pressButton('Ask operator');

  expect(await screen.findByLabelText('Ask Command')).toBeOnTheScreen();
  expect(screen.queryByText('Billing')).toBeNull();
});

test('a load without actions says so', async () => {
  await renderLoadDetail();

  expect(screen.getByText('No actions yet')).toBeOnTheScreen();
});

test('the action of a deleted request is listed as Withdrawn', async () => {
  const action = buildPostedAction({result: 'failed', failureReason: 'The request was deleted.'});

  await renderLoadDetail({operatorActions: [action]});

  expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
});

test('an action opens its card in its thread', async () => {
  const {navigation} = await renderLoadDetail({operatorActions: [buildPostedAction()]});

  await act(async () => fireEvent.press(screen.getByText('Add $170.00 detention')));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Thread',
    params: {parentId: 'message-1', messageId: 'message-2'},
  });
});

test('a long list shows its older actions on request', async () => {
  const operatorActions = ['A', 'B', 'C', 'Oldest'].map(id => buildPostedAction({id, summary: id}));
  await renderLoadDetail({operatorActions});
  expect(screen.queryByText('Oldest')).toBeNull();

  await pressButton('Show all 4');

  expect(screen.getByText('Oldest')).toBeOnTheScreen();
});
