import {act, fireEvent, screen} from '@testing-library/react-native';

import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {pressButton} from '@dev/testing/pressControl';

import {getComposer, renderConversation} from './renderConversation';

const BODY = 'Wrong channel';

async function renderPendingMessage() {
  const {transport} = await renderConversation(createFakeChannel());
  const setReachable = isReachable => act(async () => transport.setSocketReachable(isReachable));
  await setReachable(false);
  fireEvent.changeText(getComposer(), BODY);
  await pressButton('Send');
  return {transport, setReachable};
}

function requestDeletion() {
  fireEvent(screen.getByText(BODY), 'accessibilityAction', {nativeEvent: {actionName: 'Delete'}});
}

test('a message that is deleted offline is never sent', async () => {
  const {transport, setReachable} = await renderPendingMessage();

  requestDeletion();
  await pressButton('Delete message');
  await setReachable(true);

  expect(transport.listClientEvents('message:send')).toEqual([]);
});

test('a pending message that the server may have stored offers no Delete', async () => {
  const {setReachable} = await renderPendingMessage();

  await setReachable(true);
  await setReachable(false);

  expect(screen.getByText(BODY).props.accessibilityActions).toMatchObject([{label: 'Copy'}]);
});

test('a message that is sent during the confirmation is reported as sent', async () => {
  const {setReachable} = await renderPendingMessage();
  requestDeletion();

  await setReachable(true);
  await pressButton('Delete message');

  expect(screen.getByText(/already went out/)).toBeOnTheScreen();
});
