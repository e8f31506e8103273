import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {pressButton} from '@dev/testing/pressControl';

import {renderConversation} from './renderConversation';

const EMAIL = {
  state: 'received',
  customerName: 'Bluefin Foods',
  address: 'dana@bluefin.example',
  subject: 'Missing POD',
  truncated: false,
};

async function renderCustomerReply(body = 'Can you resend the POD?') {
  const channel = createFakeChannel();
  channel.addMessage({authorId: 'customer', authorKind: 'customer', body, email: EMAIL});
  return renderConversation(channel);
}

test('a customer’s text has no links', async () => {
  await renderCustomerReply('Pay at https://bluefin.example');

  expect(screen.getByText('Pay at https://bluefin.example')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('an answer that is submitted again after a network error keeps its text and id', async () => {
  const {transport} = await renderCustomerReply();
  await pressButton('Answer by email');
  fireEvent.changeText(screen.getByLabelText('Your answer'), 'Sending it now');

  for (let attempt = 0; attempt < 2; attempt += 1) {
    await pressButton('Send email');
    await screen.findByRole('alert');
    await screen.findByRole('button', {name: 'Send email', busy: false});
  }

  const [first, second] = transport.listRequests('POST /messages/message-1/email/answers');
  expect(second.body).toEqual({clientId: first.body.clientId, body: 'Sending it now'});
});

test('a failed answer says so and can be sent again', async () => {
  const channel = createFakeChannel();
  const {id} = channel.addMessage({authorId: 'maria', email: {...EMAIL, state: 'failed'}});
  channel.transport.setHandler(`POST /messages/${id}/email/retry`, () =>
    channel.updateMessage(id, {email: {...EMAIL, state: 'sending'}}),
  );
  await renderConversation(channel);
  expect(screen.getByText('Email not sent')).toBeOnTheScreen();

  await pressButton('Send again');

  expect(await screen.findByText('Sending email…')).toBeOnTheScreen();
});
