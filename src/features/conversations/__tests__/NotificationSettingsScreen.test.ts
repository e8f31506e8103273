import {screen} from '@testing-library/react-native';

import {buildConversation} from '@dev/testing/builders';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {createConversationServer} from './createConversationServer';
import {pressControl} from './screenActions';

function renderSettings() {
  const transport = createConversationServer([buildConversation()]);
  return renderScreen('NotificationSettings', {conversationId: 'dispatch'}, {transport});
}

test('saves the selected level', async () => {
  const {transport} = await renderSettings();
  transport.setHandler('PUT /conversations/dispatch/notify-pref', ({body}) => ({
    conversationId: 'dispatch',
    userId: 'maria',
    ...(body as object),
  }));

  await pressControl('radio', /Muted/);

  await screen.findByText('Saved');
  expect(screen.getByRole('radio', {name: /Muted/})).toBeChecked();
});

test('restores the previous level when saving fails', async () => {
  await renderSettings();

  await pressControl('radio', /Muted/);

  await screen.findByText(/Can’t reach Outgate/);
  expect(screen.getByRole('radio', {name: /All messages/})).toBeChecked();
});

test('says that escalations always alert', async () => {
  await renderSettings();

  expect(await screen.findByText(/^Escalations always alert you/)).toBeOnTheScreen();
});
