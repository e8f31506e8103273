import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildMessage, buildOperator, buildPage} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {buildOperatorAction, buildPostedAction} from '@dev/testing/operatorBuilders';
import {renderScreen} from '@dev/testing/renderWithProviders';

const WAITING_ROUTE = 'GET /operator-actions/waiting';
const COMMAND = buildOperator({id: 'command', name: 'Command', domain: 'command'});
const COMMAND_DM = {kind: 'dm', visibility: 'private', memberIds: ['maria', 'command']};
const REPLY = buildMessage({authorKind: 'operator', operatorActions: [buildOperatorAction()]});

async function renderHome({waitingActions = [], conversationFields = COMMAND_DM} = {}) {
  const {transport} = createFakeChannel(conversationFields);
  transport.setHandler('GET /operators', () => buildPage([COMMAND, buildOperator()]));
  transport.setHandler('GET /loads', () => buildPage([]));
  transport.setHandler('GET /home', () => ({escalations: [], unreadThreads: []}));
  transport.setHandler(WAITING_ROUTE, () => buildPage(waitingActions));
  const context = await renderScreen('Tabs', {screen: 'Home'}, {transport});
  return {...context, field: await screen.findByLabelText('Ask the command assistant')};
}

test('the command field sends its text in the command DM and opens it', async () => {
  const {field, transport, navigation} = await renderHome();

  fireEvent.changeText(field, 'what is stuck');
  await act(async () => fireEvent(field, 'submitEditing'));

  expect(transport.listClientEvents('message:send')).toMatchObject([{body: 'what is stuck'}]);
  expect(navigation.getCurrentRoute().name).toBe('Conversation');
});

test('the command field keeps its text when the DM cannot be created', async () => {
  const {field} = await renderHome({conversationFields: {kind: 'channel'}});

  fireEvent.changeText(field, 'what is stuck');
  fireEvent(field, 'submitEditing');

  expect(await screen.findByText(/Can’t reach Outgate/)).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('what is stuck');
});

test('a new proposal appears among the waiting approvals', async () => {
  const {transport} = await renderHome();
  transport.setHandler(WAITING_ROUTE, () => buildPage([buildPostedAction()]));

  act(() => transport.emitServerEvent('operator:reply', REPLY));

  expect(await screen.findByLabelText('Billing · DR-1001')).toBeOnTheScreen();
});

test('a proposal that was decided on another device disappears', async () => {
  const {transport} = await renderHome({waitingActions: [buildPostedAction()]});
  await screen.findByText('Waiting for your approval');
  transport.setHandler(WAITING_ROUTE, () => buildPage([]));

  act(() => transport.emitServerEvent('message:update', REPLY));

  await waitFor(() =>
    expect(screen.queryByText('Waiting for your approval')).not.toBeOnTheScreen(),
  );
});
