import {expect, test} from './support/fixtures';

// Enough sockets that the stack's two API processes are both likely to hold one.
const RECEIVER_COUNT = 8;

test('a message reaches every socket of a member', async ({org, connectUser}) => {
  const sender = await connectUser(org.dispatcher);
  const channel = await sender.createChannel({memberIds: [org.driver.id]});
  const receivers = await Promise.all(
    Array.from({length: RECEIVER_COUNT}, () => connectUser(org.driver)),
  );

  const message = await sender.sendMessage(channel.id, 'Gate is open');

  for (const receiver of receivers) {
    expect(await receiver.waitForEvent('message:new')).toEqual(message);
  }
});

test('signing out closes the socket', async ({org, connectUser}) => {
  const client = await connectUser(org.driver);

  await client.http.post('/auth/logout');

  await expect.poll(() => client.socket.connected).toBe(false);
});
