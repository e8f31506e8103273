import {fireEvent, screen} from '@testing-library/react-native';

import {buildConversation, buildPage} from '@dev/testing/builders';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {createConversationServer} from './createConversationServer';
import {pressControl} from './screenActions';

const CHANNEL = buildConversation({memberIds: ['luis']});

function renderBrowser(transport = createConversationServer([CHANNEL])) {
  return renderScreen('BrowseChannels', undefined, {transport});
}

test('marks a channel as joined after Join', async () => {
  const {transport} = await renderBrowser();
  transport.setHandler('POST /conversations/dispatch/members', () =>
    buildConversation({revision: 1}),
  );

  await pressControl('button', 'Join');

  expect(await screen.findByText('Joined')).toBeOnTheScreen();
});

test('marks an archived channel and offers no Join', async () => {
  await renderBrowser(createConversationServer([{...CHANNEL, archived: true}]));

  expect(await screen.findByText('Archived · 1 member')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Join'})).toBeNull();
});

test('searches on the server with the trimmed query', async () => {
  const {transport} = await renderBrowser();
  transport.setHandler('GET /conversations', ({params}) =>
    buildPage([{...CHANNEL, name: `[${params.name}]`}]),
  );

  fireEvent.changeText(screen.getByRole('searchbox'), ' yard ');

  expect(await screen.findByText('[yard]')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const transport = createConversationServer();
  transport.setHandler('GET /conversations', ({params}) =>
    params.cursor
      ? buildPage([{...CHANNEL, id: 'yard', name: 'yard'}])
      : buildPage([CHANNEL], CHANNEL.id),
  );

  await renderBrowser(transport);

  expect(await screen.findByText('yard')).toBeOnTheScreen();
});
