import {createEmitter} from '@core/device/createEmitter';

import {buildPushMessage} from '../buildPushMessage';
import {FakePushService} from '../FakePushService';

const TOKEN = `header.${btoa(JSON.stringify({sub: 'u7'}))}.signature`;

async function createRegisteredFake() {
  const serverMessages = createEmitter();
  const fake = new FakePushService(serverMessages.subscribe);
  const receivedMessages = [];
  fake.onMessage(message => receivedMessages.push(message));
  await fake.register(TOKEN);
  return {fake, serverMessages, receivedMessages};
}

test('a test alert is addressed to the signed-in user', async () => {
  const {fake, receivedMessages} = await createRegisteredFake();

  fake.emitTestAlert('mention');

  expect(receivedMessages).toMatchObject([{kind: 'mention', userId: 'u7'}]);
});

test('messages from the server are still delivered', async () => {
  const {serverMessages, receivedMessages} = await createRegisteredFake();

  serverMessages.emit(buildPushMessage());

  expect(receivedMessages).toEqual([buildPushMessage()]);
});
