import {fireEvent, render, screen} from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';

import {Button} from '../Button';
import {CountBadge} from '../CountBadge';
import {IconButton} from '../IconButton';
import {SearchField} from '../SearchField';
import {SwitchRow} from '../SwitchRow';
import {TextField} from '../TextField';

test.each(['isBusy', 'isDisabled'])('Button ignores presses when %s is set', propName => {
  const onPress = jest.fn();
  render(<Button label="Approve" {...{[propName]: true}} onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', {name: 'Approve'}));

  expect(onPress).not.toHaveBeenCalled();
});

test('IconButton includes badgeCount in its accessible name', () => {
  render(<IconButton icon={Bell} label="Alerts" badgeCount={3} onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Alerts, 3 unread');
});

test('CountBadge abbreviates a count over 99', () => {
  render(<CountBadge count={100} />);

  expect(screen.getByText('99+')).toBeOnTheScreen();
});

test('CountBadge renders nothing for 0', () => {
  render(<CountBadge count={0} />);

  expect(screen.toJSON()).toBeNull();
});

test('SwitchRow toggles when its label is pressed', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Mentions" isOn onChange={onChange} />);

  fireEvent.press(screen.getByText('Mentions'));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('TextField reveals a password on request', () => {
  render(<TextField label="Password" secureTextEntry />);

  fireEvent.press(screen.getByRole('button', {name: 'Show password'}));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('TextField presents its error as an alert', () => {
  render(<TextField label="Name" error="Enter a name." />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
});

test('SearchField clears its text', () => {
  const onChangeText = jest.fn();
  render(<SearchField label="Search" value="4471" onChangeText={onChangeText} />);

  fireEvent.press(screen.getByRole('button', {name: 'Clear search'}));

  expect(onChangeText).toHaveBeenCalledWith('');
});
