import {act, fireEvent, screen} from '@testing-library/react-native';

import {pressControl} from '@dev/testing/pressControl';
import {renderScreen} from '@dev/testing/renderWithProviders';
import {selectIsSignedIn} from '@features/auth';
import {queueMessage} from '@features/outbox';
import {DARK_THEME} from '@shared/constants/theme';

test('shows the app version', async () => {
  await renderScreen('Settings');

  expect(screen.getByText('Outgate 1.0.0')).toBeOnTheScreen();
});

test('opens the profile from its summary', async () => {
  await renderScreen('Settings');

  fireEvent.press(screen.getByText('Dispatcher · Baymark Drayage'));

  expect(await screen.findByText('maria@carrier.example')).toBeOnTheScreen();
});

describe('appearance', () => {
  async function selectDarkScheme() {
    await pressControl('button', /Appearance/);
    await pressControl('radio', 'Dark');
  }

  test('changes the theme', async () => {
    await renderScreen('Settings');

    await selectDarkScheme();

    expect(screen.getByText('Appearance')).toHaveStyle({color: DARK_THEME.colors.text});
  });

  test('changes native surfaces', async () => {
    const {services} = await renderScreen('Settings');

    await selectDarkScheme();

    expect(services.appearance.colorScheme).toBe('dark');
  });

  test('is restored after a restart', async () => {
    const {services, persistor} = await renderScreen('Settings');
    await selectDarkScheme();
    await persistor.flush();
    screen.unmount();

    await renderScreen('Settings', undefined, {services});

    expect(screen.getByText('Dark')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('opens sign-in after confirmation', async () => {
    await renderScreen('Settings');
    await pressControl('button', 'Sign out');

    await pressControl('button', 'Sign out');

    expect(screen.getByLabelText('Work email')).toBeOnTheScreen();
  });

  test('keeps the session when cancelled', async () => {
    const {store} = await renderScreen('Settings');
    await pressControl('button', 'Sign out');

    await pressControl('button', 'Cancel');

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  test('warns about unsent messages', async () => {
    const {store} = await renderScreen('Settings');
    const destination = {target: {conversationId: 'dispatch'}, parentId: null};
    await act(async () =>
      store.dispatch(queueMessage(destination, {body: 'Loaded', mentionIds: []})),
    );

    await pressControl('button', 'Sign out');

    expect(screen.getByText(/1 unsent message that will be deleted/)).toBeOnTheScreen();
  });
});
