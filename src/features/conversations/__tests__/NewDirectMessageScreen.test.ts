import {fireEvent, screen} from '@testing-library/react-native';

import {buildConversation, buildPage, buildUser} from '@dev/testing/builders';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {createConversationServer} from './createConversationServer';
import {expectOpenConversation, pressControl} from './screenActions';

const DM = buildConversation({id: 'dm', kind: 'dm', visibility: 'private', name: null});

function renderPicker(transport = createConversationServer()) {
  return renderScreen('NewDirectMessage', undefined, {transport});
}

test('starts a DM with a person and an operator', async () => {
  const {navigation, transport} = await renderPicker();
  transport.setHandler('POST /conversations', () => DM);

  await pressControl('checkbox', /Luis Ortega/);
  await pressControl('checkbox', /AI operator/);
  await pressControl('button', 'Start conversation');

  await expectOpenConversation(navigation, 'dm');
  expect(transport.listRequests('POST /conversations')[0].body).toMatchObject({
    memberIds: ['luis', 'billing'],
  });
});

test('opens an existing DM without a request', async () => {
  const {navigation, transport} = await renderPicker(createConversationServer([DM]));

  await pressControl('checkbox', /Luis Ortega/);
  await pressControl('button', 'Start conversation');

  await expectOpenConversation(navigation, 'dm');
  expect(transport.listRequests('POST /conversations')).toEqual([]);
});

test('offers neither the user nor an inactive account', async () => {
  await renderPicker();

  await screen.findByText('Luis Ortega');

  expect(screen.queryByText(/Maria Chen|Ray Dunn/)).toBeNull();
});

test('finds people by role', async () => {
  await renderPicker();

  fireEvent.changeText(screen.getByRole('searchbox'), 'DRIVER');

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Luis Ortega/);
});

test('disables a ninth recipient', async () => {
  const transport = createConversationServer();
  const users = Array.from({length: 8}, (_user, index) =>
    buildUser({id: `user-${index}`, displayName: `Person ${index}`}),
  );
  transport.setHandler('GET /users', () => buildPage(users));
  await renderPicker(transport);

  for (const {displayName} of users) {
    await pressControl('checkbox', displayName);
  }

  expect(screen.getByRole('checkbox', {name: /AI operator/})).toBeDisabled();
});

test('keeps the selection when the server is unreachable', async () => {
  await renderPicker();

  await pressControl('checkbox', /Luis Ortega/);
  await pressControl('button', 'Start conversation');

  expect(await screen.findByText(/Can’t reach Outgate/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: /Luis Ortega/})).toBeChecked();
});
