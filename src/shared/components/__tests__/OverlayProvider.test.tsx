import {act, fireEvent, renderHook, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Modal} from 'react-native';

import {useOverlayActions} from '../../hooks/useOverlayActions';
import {OverlayProvider} from '../OverlayProvider';

const DELETE_DIALOG = {title: 'Delete message?', confirmLabel: 'Delete'};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderOverlays() {
  return renderHook(useOverlayActions, {wrapper: OverlayProvider}).result.current;
}

function openDialog(overlays = renderOverlays()) {
  const onAnswer = jest.fn();
  act(() => {
    overlays.confirm(DELETE_DIALOG).then(onAnswer);
  });
  return onAnswer;
}

async function openMenu(onPress: () => void) {
  const {showMenu} = renderOverlays();
  await act(async () => showMenu({options: [{label: 'Copy', onPress}]}));
}

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function pressBackButton() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves confirm to %s', async (name, expected) => {
  const onAnswer = openDialog();

  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTimers(1000);

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

test('the back button cancels a dialog', async () => {
  const onAnswer = openDialog();

  pressBackButton();
  await advanceTimers(1000);

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a second dialog cancels the first', async () => {
  const overlays = renderOverlays();
  const onFirstAnswer = openDialog(overlays);

  openDialog(overlays);
  await advanceTimers(0);

  expect(onFirstAnswer).toHaveBeenCalledWith(false);
});

test('a menu option runs after the menu has closed', async () => {
  const onPress = jest.fn(() => screen.queryByText('Copy'));
  await openMenu(onPress);

  fireEvent.press(screen.getByRole('button', {name: 'Copy'}));

  await waitFor(() => expect(onPress).toHaveReturnedWith(null));
});

test('a menu option that is pressed twice runs once', async () => {
  const onPress = jest.fn();
  await openMenu(onPress);

  fireEvent.press(screen.getByRole('button', {name: 'Copy'}));
  fireEvent.press(screen.getByRole('button', {name: 'Copy'}));
  await advanceTimers(1000);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the back button closes a menu', async () => {
  await openMenu(jest.fn());

  pressBackButton();
  await advanceTimers(1000);

  expect(screen.queryByText('Copy')).toBeNull();
});

test('a toast is announced to screen readers', () => {
  const {showToast} = renderOverlays();

  act(() => showToast('Channel created'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Channel created');
});

test('a toast expires', async () => {
  const {showToast} = renderOverlays();
  act(() => showToast('Copied'));

  await advanceTimers(3000);

  expect(screen.queryByText('Copied')).toBeNull();
});

test('a repeated toast restarts its timeout', async () => {
  const {showToast} = renderOverlays();
  act(() => showToast('Copied'));
  await advanceTimers(2000);

  act(() => showToast('Copied'));
  await advanceTimers(2000);

  expect(screen.getByRole('status')).toHaveTextContent('Copied');
});
