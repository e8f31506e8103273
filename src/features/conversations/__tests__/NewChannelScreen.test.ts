import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildConversation, buildPage} from '@dev/testing/builders';
import {createErrorResponse} from '@dev/testing/createFakeTransport';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {createConversationServer} from './createConversationServer';
import {expectOpenConversation, pressControl} from './screenActions';

const CREATE_ROUTE = 'POST /conversations';

async function renderForm(name: string) {
  const transport = createConversationServer();
  transport.setHandler(CREATE_ROUTE, () => buildConversation());
  const {navigation} = await renderScreen('NewChannel', undefined, {transport});
  fireEvent.changeText(screen.getByLabelText('Name'), name);

  async function submitForm() {
    await pressControl('button', 'Create channel');
    await expectOpenConversation(navigation, 'dispatch');
    return transport.listRequests(CREATE_ROUTE)[0].body;
  }

  return {navigation, transport, submitForm};
}

test('creates a private channel with the picked members', async () => {
  const {submitForm} = await renderForm(' #Lane-Newark ');
  await pressControl('radio', /Private/);
  await pressControl('button', 'Add');
  await pressControl('checkbox', /Aisha Bello/);
  await pressControl('button', 'Done');
  await screen.findByText('Members · 2');

  const body = await submitForm();

  expect(body).toMatchObject({name: 'Lane-Newark', visibility: 'private', memberIds: ['aisha']});
});

test.each([
  ['Team', 'Yard', 'Yard'],
  ['Customer', 'Bluefin Foods', 'C1'],
  ['Lane', 'Newark → Edison', 'Newark-Edison'],
  ['Load', 'DR-1001', 'L1'],
])('links a %s and names the channel after it', async (label, name, linkId) => {
  const {transport, submitForm} = await renderForm('');
  const load = {id: 'L1', reference: 'DR-1001', container: 'MSKU1234565', lane: 'Newark-Edison'};
  transport.setHandler('GET /customers', () => buildPage([{id: 'C1', name: 'Bluefin Foods'}]));
  transport.setHandler('GET /lanes', () => buildPage([{name: load.lane}]));
  transport.setHandler('GET /loads', () => buildPage([load]));
  await pressControl('radio', label);
  await pressControl('radio', name);
  await screen.findByRole('button', {name: 'Remove link'});

  const body = await submitForm();

  expect(body).toMatchObject({name, linkType: label.toLowerCase(), linkId});
});

test.each([
  ['a blank name', ' # ', 'Give the channel a name.'],
  ['a name over the limit', 'x'.repeat(61), 'That name has 61 characters. The limit is 60.'],
])('refuses %s', async (_description, name, expectedMessage) => {
  await renderForm(name);

  await pressControl('button', 'Create channel');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('shows a name conflict on the name field and keeps the text', async () => {
  const {transport} = await renderForm('dispatch');
  transport.setHandler(CREATE_ROUTE, () => createErrorResponse(409, 'channel_name_taken'));

  await pressControl('button', 'Create channel');

  expect(await screen.findByHintText('A public channel already has that name.')).toHaveDisplayValue(
    'dispatch',
  );
});

test('keeps the typed name when the user declines to discard it', async () => {
  await renderForm('yard');

  await pressControl('button', 'Back');
  await pressControl('button', 'Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('yard');
});

test('leaves after the user confirms discarding', async () => {
  await renderForm('yard');

  await pressControl('button', 'Back');
  await pressControl('button', 'Discard');

  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
});
