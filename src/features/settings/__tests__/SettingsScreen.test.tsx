import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '@dev/testing/renderWithProviders';

test('shows the app version', async () => {
  await renderScreen('Settings');

  expect(screen.getByText('Outgate 1.0.0')).toBeOnTheScreen();
});

test('opens the profile from its summary', async () => {
  await renderScreen('Settings');

  fireEvent.press(screen.getByText('Dispatcher · Baymark Drayage'));

  expect(await screen.findByText('maria@carrier.example')).toBeOnTheScreen();
});
