import {disconnectNetwork, reconnectNetwork, waitForStoredText} from './support/appActions';
import {expect, test} from './support/fixtures';
import {getComposer, getMessageRow, openConversation, sendText} from './support/messagingActions';

test('acceptance check 7: two messages sent offline are pending, then send in order', async ({
  org,
  connectUser,
  openApp,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  await dispatcher.createChannel({memberIds: [org.driver.id]});
  const page = await openApp(org.driver);
  await openConversation(page, 'dispatch');
  await disconnectNetwork(page);
  await expect(
    page.getByText('Messages send when you’re back.').filter({visible: true}),
  ).toBeVisible();

  await sendText(page, 'Arrived at the gate');
  await sendText(page, 'Container is loaded');
  await expect(getMessageRow(page, 'Pending')).toHaveCount(2);
  await reconnectNetwork(page);

  await expect(getMessageRow(page, 'Pending')).toHaveCount(0);
  await expect
    .poll(() => dispatcher.listEvents('message:new').map(message => message.body))
    .toEqual(['Arrived at the gate', 'Container is loaded']);
});

test('a cold start offline shows an unread conversation that was never opened', async ({
  org,
  connectUser,
  openApp,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await dispatcher.createChannel({memberIds: [org.driver.id]});
  await dispatcher.sendMessage(channel.id, 'Pickup number is 77310');
  const page = await openApp(org.driver);
  await waitForStoredText(page, 'messages', '77310');
  await waitForStoredText(page, 'conversations', '77310');

  await disconnectNetwork(page);
  await page.reload();
  await openConversation(page, 'dispatch');

  await expect(getMessageRow(page, 'Pickup number is 77310')).toBeVisible();
});

test('a pending message and a draft survive a restart', async ({org, connectUser, openApp}) => {
  const dispatcher = await connectUser(org.dispatcher);
  await dispatcher.createChannel({memberIds: [org.driver.id]});
  const page = await openApp(org.driver);
  await openConversation(page, 'dispatch');
  await waitForStoredText(page, 'conversations', 'dispatch');
  await disconnectNetwork(page);
  await sendText(page, 'Empty is returned');
  await getComposer(page).fill('Heading to');
  await waitForStoredText(page, 'drafts', 'Heading to');

  await page.reload();
  await openConversation(page, 'dispatch');

  await expect(getMessageRow(page, 'Empty is returned')).toContainText('Pending');
  await expect(getComposer(page)).toHaveValue('Heading to');
});
