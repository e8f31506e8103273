import {fireEvent, screen} from '@testing-library/react-native';
import {ScrollView, TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {pressButton} from '@dev/testing/pressControl';

import {flushListLayout, getComposer, renderConversation} from './renderConversation';

async function renderList() {
  await renderConversation(createFakeChannel());
  fireEvent.changeText(getComposer(), 'At the gate');
  await pressButton('Send');
  await flushListLayout();
  jest.clearAllMocks();
}

async function openKeyboard() {
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
  fireEvent(screen.getByTestId('message-list-frame'), 'layout');
  await flushListLayout();
}

test('the latest message stays in view when the keyboard opens', async () => {
  await renderList();

  await openKeyboard();

  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledWith({animated: false});
});

test('a list that is scrolled back keeps its position when the keyboard opens', async () => {
  await renderList();
  fireEvent.scroll(screen.getByTestId('message-list'), {
    nativeEvent: {
      contentOffset: {x: 0, y: 0},
      contentSize: {width: 400, height: 5000},
      layoutMeasurement: {width: 400, height: 900},
    },
  });

  await openKeyboard();

  expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalledWith({animated: false});
});

test('an autocorrection that iOS applies on blur does not reopen the keyboard', async () => {
  await renderList();

  fireEvent.changeText(getComposer(), 'On my way');

  expect(TextInput.prototype.focus).not.toHaveBeenCalled();
});

test('the mention button opens the keyboard', async () => {
  await renderList();

  await pressButton('Mention someone');

  expect(TextInput.prototype.focus).toHaveBeenCalled();
});
