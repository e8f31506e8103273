import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import {ErrorBoundary} from '../ErrorBoundary';

test('remounts its children after a render error', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  Content.mockReturnValue(<Text>Conversations</Text>);

  fireEvent.press(screen.getByRole('button', {name: 'Back to Outgate'}));

  expect(screen.getByText('Conversations')).toBeOnTheScreen();
});
