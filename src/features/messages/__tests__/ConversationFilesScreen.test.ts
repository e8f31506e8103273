import {act, screen} from '@testing-library/react-native';

import {buildFile, buildPage} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {renderScreen} from '@dev/testing/renderWithProviders';

test('the file of a deleted message leaves the open list', async () => {
  const {transport, addMessage, updateMessage} = createFakeChannel();
  const message = addMessage({files: [buildFile()]});
  transport.setHandler('GET /conversations/dispatch/files', () => buildPage(message.files));
  await renderScreen('ConversationFiles', {conversationId: 'dispatch'}, {transport});
  await screen.findByText('BOL-4471.pdf');
  transport.setHandler('GET /conversations/dispatch/files', () => buildPage([]));
  const deletedMessage = updateMessage(message.id, {deleted: true, files: []});

  await act(async () => transport.emitServerEvent('message:update', deletedMessage));

  expect(await screen.findByText('No files yet')).toBeOnTheScreen();
});
