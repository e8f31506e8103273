import {fireEvent, render, screen} from '@testing-library/react-native';

import {Chip} from '../Chip';

test('reports its selection to assistive technology', () => {
  render(<Chip label="Stuck" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('radio', {name: 'Stuck'})).toBeChecked();
});

test('calls onPress when pressed', () => {
  const onPress = jest.fn();
  render(<Chip label="Send invoice" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Send invoice'}));

  expect(onPress).toHaveBeenCalledTimes(1);
});
