import {fireEvent, screen} from '@testing-library/react-native';

import type {Conversation} from '@core/api/generated';
import {buildConversation} from '@dev/testing/builders';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {createConversationServer} from './createConversationServer';
import {expectOpenConversation, pressControl} from './screenActions';

async function renderMembers(fields?: Partial<Conversation>) {
  const channel = buildConversation(fields);
  const server = createConversationServer([channel]);
  const saveChanges = (changes: Partial<Conversation>) =>
    server.saveConversation({...channel, ...changes, revision: 1});
  server.setHandler('PATCH /conversations/dispatch', ({body}) => saveChanges(body as object));
  const {navigation} = await renderScreen(
    'Members',
    {conversationId: 'dispatch'},
    {transport: server},
  );
  return {navigation, server, saveChanges};
}

test('the creator adds a member', async () => {
  const {server, saveChanges} = await renderMembers();
  server.setHandler('POST /conversations/dispatch/members', () =>
    saveChanges({memberIds: ['maria', 'luis', 'aisha']}),
  );

  await pressControl('button', 'Add');
  await pressControl('checkbox', /Aisha Bello/);
  await pressControl('button', 'Done');

  expect(await screen.findByText('Members · 3')).toBeOnTheScreen();
});

test('the creator removes a member after confirming', async () => {
  const {server, saveChanges} = await renderMembers();
  server.setHandler('DELETE /conversations/dispatch/members/luis', () =>
    saveChanges({memberIds: ['maria']}),
  );

  await pressControl('button', 'Remove Luis Ortega');
  await pressControl('button', 'Remove');

  expect(await screen.findByText('Members · 1')).toBeOnTheScreen();
});

test('another member gets no manager controls', async () => {
  await renderMembers({createdBy: 'luis'});

  await screen.findByText('Luis Ortega');

  expect(screen.queryByRole('button', {name: /^(Add|Remove|Rename|Archive)/})).toBeNull();
});

test('pressing a person opens the DM with them', async () => {
  const {navigation, server} = await renderMembers();
  server.setHandler('POST /conversations', () => buildConversation({id: 'dm', kind: 'dm'}));

  await pressControl('button', /^Message Luis Ortega/);

  await expectOpenConversation(navigation, 'dm');
});

test('renames the channel', async () => {
  await renderMembers();

  await pressControl('button', 'Rename channel');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'night-dispatch');
  await pressControl('button', 'Save');

  expect(await screen.findAllByText('night-dispatch')).not.toHaveLength(0);
});

test('archives the channel after confirming', async () => {
  await renderMembers();

  await pressControl('button', 'Archive channel');
  await pressControl('button', 'Archive');

  expect(await screen.findByText('Archived · Public channel')).toBeOnTheScreen();
});

test('restores an archived channel', async () => {
  await renderMembers({archived: true});

  await pressControl('button', 'Restore channel');

  expect(await screen.findByText('Public channel')).toBeOnTheScreen();
});

test('does not offer to archive a load channel', async () => {
  await renderMembers({linkType: 'load', linkId: 'L1'});

  await screen.findByText('Rename channel');

  expect(screen.queryByText('Archive channel')).toBeNull();
});

test('leaving returns to the tabs', async () => {
  const {server} = await renderMembers({visibility: 'private'});
  server.setHandler('DELETE /conversations/dispatch/members/maria', () =>
    server.revokeAccess('dispatch'),
  );

  await pressControl('button', 'Leave channel');
  await pressControl('button', 'Leave');

  expect(await screen.findByRole('tab', {name: 'Conversations'})).toBeOnTheScreen();
});

test('says when the conversation is not readable', async () => {
  const transport = createConversationServer();
  transport.revokeAccess('dispatch');

  await renderScreen('Members', {conversationId: 'dispatch'}, {transport});

  expect(await screen.findByText('Conversation unavailable')).toBeOnTheScreen();
});
