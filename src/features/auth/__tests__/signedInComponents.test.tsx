import {act, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {renderWithProviders} from '@dev/testing/renderWithProviders';

import {OfflineBanner, signedOut, useCurrentUser} from '..';

function UserName() {
  return <Text>{useCurrentUser().displayName}</Text>;
}

test('useCurrentUser keeps its value in the render after sign-out', async () => {
  const {store} = await renderWithProviders(<UserName />);

  await act(async () => store.dispatch(signedOut({reason: 'user'})));

  expect(screen.getByText('Maria Chen')).toBeOnTheScreen();
});

test('OfflineBanner is hidden while connected', async () => {
  await renderWithProviders(<OfflineBanner message="Showing saved loads." />);

  expect(screen.queryByRole('status')).toBeNull();
});

test('OfflineBanner shows its message when the socket drops', async () => {
  const {transport} = await renderWithProviders(<OfflineBanner message="Showing saved loads." />);

  act(() => transport.setSocketReachable(false));

  expect(screen.getByRole('status')).toHaveTextContent('You’re offline. Showing saved loads.');
});
