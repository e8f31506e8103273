import {act, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createFakeServices} from '@dev/fakes/createFakeServices';
import {buildConversation, buildLoad, buildPage, buildSession} from '@dev/testing/builders';
import {createFakeTransport} from '@dev/testing/createFakeTransport';
import {createTestStore} from '@dev/testing/createTestStore';
import {pressButton} from '@dev/testing/pressControl';
import {sessionStarted, signedOut} from '@features/auth';

import {AppProviders} from '../../AppProviders';
import {AppNavigation} from '../AppNavigation';

const CONVERSATION_URL = 'outgate://conversations/dispatch';

async function renderNavigation(options?) {
  const transport = createFakeTransport();
  transport.setHandler('GET /conversations', () => buildPage([buildConversation()]));
  transport.setHandler('GET /loads/L%2F1001', () => ({
    ...buildLoad({id: 'L/1001', reference: 'DR-1001'}),
    channelId: null,
    files: [],
    operatorActions: [],
  }));
  const context = await createTestStore({transport, ...options});
  render(
    <AppProviders services={context.services} store={context.store}>
      <AppNavigation fallback={null} />
    </AppProviders>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return context;
}

function findConversationTitle() {
  return screen.findByRole('heading', {name: /dispatch/});
}

test('opens the launch URL above the tabs', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(CONVERSATION_URL);
  await renderNavigation();
  await findConversationTitle();

  await pressButton('Back');

  expect(screen.getByRole('tab', {name: 'Conversations'})).toBeOnTheScreen();
});

test('opens a URL received while running', async () => {
  await renderNavigation();
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;

  await act(async () => listener({url: CONVERSATION_URL}));

  expect(await findConversationTitle()).toBeOnTheScreen();
});

test('opens a pressed notification after sign-in', async () => {
  const {store, services} = await renderNavigation({session: null});
  await act(async () => services.notifications.emitPress(CONVERSATION_URL));

  await act(async () => store.dispatch(sessionStarted(buildSession())));

  expect(await findConversationTitle()).toBeOnTheScreen();
});

test.each([
  ['outgate://loads/L%2F1001', 'DR-1001'],
  ['outgate://alerts', 'Alerts'],
])('a notification for %s that launches the app opens %s', async (url, expectedTitle) => {
  const services = createFakeServices();
  services.notifications.emitPress(url);

  await renderNavigation({services});

  expect(await screen.findByRole('heading', {name: expectedTitle})).toBeOnTheScreen();
});

test('does not push the screen that is already open', async () => {
  const {services} = await renderNavigation();
  await act(async () => services.notifications.emitPress(CONVERSATION_URL));
  await act(async () => services.notifications.emitPress(CONVERSATION_URL));

  await pressButton('Back');

  expect(screen.getByRole('tab', {name: 'Conversations'})).toBeOnTheScreen();
});

test('closes an open dialog when the session ends', async () => {
  const {store} = await renderNavigation();
  await pressButton('Settings');
  await pressButton('Sign out');

  await act(async () => store.dispatch(signedOut({reason: 'unauthorized'})));

  expect(screen.queryByText('Sign out of Outgate?')).toBeNull();
});

test('closes an open dialog when a notification is pressed', async () => {
  const {services} = await renderNavigation();
  await pressButton('Settings');
  await pressButton('Sign out');

  await act(async () => services.notifications.emitPress(CONVERSATION_URL));

  expect(screen.queryByText('Sign out of Outgate?')).toBeNull();
});
