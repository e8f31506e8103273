import {disconnectNetwork, reconnectNetwork} from './support/appActions';
import {clickButton, getConversationRow, openConversationsTab} from './support/conversationActions';
import {expect, test} from './support/fixtures';

test('a driver finds a public channel and joins it', async ({org, openApp, connectUser}) => {
  const dispatcher = await connectUser(org.dispatcher);
  await dispatcher.createChannel({name: 'dispatch'});
  await dispatcher.createChannel({name: 'yard'});
  const page = await openApp(org.driver);
  await openConversationsTab(page);

  await clickButton(page, 'Browse channels');
  await page.getByRole('searchbox').fill('YAR');
  await expect(page.getByRole('button', {name: 'Join', exact: true})).toHaveCount(1);
  await clickButton(page, 'Join');
  await clickButton(page, 'Back');

  await expect(getConversationRow(page, 'yard')).toBeVisible();
});

test('acceptance check 2: Browse channels hides a private channel from a non-member', async ({
  org,
  openApp,
  connectUser,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  await dispatcher.createChannel({name: 'Lane-Newark', visibility: 'private'});
  await dispatcher.createChannel({name: 'Lane-Edison'});
  const page = await openApp(org.admin);
  await openConversationsTab(page);

  await clickButton(page, 'Browse channels');

  await expect(page.getByText('Lane-Edison')).toBeVisible();
  await expect(page.getByText('Lane-Newark')).toBeHidden();
});

test('a new DM reaches its recipient with its first message', async ({org, openApp}) => {
  const [sender, recipient] = await Promise.all([openApp(org.dispatcher), openApp(org.driver)]);
  await Promise.all([sender, recipient].map(openConversationsTab));

  await clickButton(sender, 'Send a direct message');
  await sender.getByRole('checkbox', {name: 'Luis Ortega'}).click();
  await clickButton(sender, 'Start conversation');
  await sender.getByRole('textbox', {name: 'Message'}).fill('Head to Elizabeth');
  await clickButton(sender, 'Send');

  await expect(getConversationRow(recipient, 'Maria Chen')).toHaveAccessibleName(
    /1 unread, Head to Elizabeth/,
  );
});

test('badges follow new and deleted messages', async ({org, openApp, connectUser}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await dispatcher.createChannel({memberIds: [org.driver.id]});
  const page = await openApp(org.driver);
  await openConversationsTab(page);
  const row = getConversationRow(page, 'dispatch');
  await expect(row).toContainText('No messages yet');

  await dispatcher.sendMessage(channel.id, 'North gate is slow');
  const mention = await dispatcher.sendMessage(channel.id, '@Luis Ortega use the south gate', {
    mentionIds: [org.driver.id],
  });
  await expect(row).toHaveAccessibleName(/2 unread, 1 mention/);
  await dispatcher.fetchJson('DELETE', `/messages/${mention.id}`);

  await expect(row).toHaveAccessibleName(/1 unread, Maria: North gate is slow/);
  await expect(page.getByRole('tab', {name: 'Conversations, 1 unread'})).toBeVisible();
});

test('a read on one phone clears the badge of a phone that was offline', async ({
  org,
  openApp,
  connectUser,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const dm = await dispatcher.createDm([org.driver.id]);
  await dispatcher.sendMessage(dm.id, 'Call me');
  const [phoneA, phoneB] = await Promise.all([openApp(org.driver), openApp(org.driver)]);
  await Promise.all([phoneA, phoneB].map(openConversationsTab));
  await expect(getConversationRow(phoneA, 'Maria Chen')).toHaveAccessibleName(/1 unread/);
  await disconnectNetwork(phoneA);

  await getConversationRow(phoneB, 'Maria Chen').click();
  await dispatcher.waitForEvent('read:update');
  await reconnectNetwork(phoneA);

  await expect(getConversationRow(phoneA, 'Maria Chen')).toHaveAccessibleName(
    /^Maria Chen, Call me/,
  );
});

test('a removed member loses the private channel at once', async ({
  org,
  openApp,
  connectUser,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpStatus(404);
  const dispatcher = await connectUser(org.dispatcher);
  await dispatcher.createChannel({visibility: 'private', memberIds: [org.admin.id, org.driver.id]});
  const [admin, driver] = await Promise.all([openApp(org.admin), openApp(org.driver)]);
  await Promise.all([admin, driver].map(openConversationsTab));
  await expect(getConversationRow(driver, 'dispatch')).toBeVisible();

  await getConversationRow(admin, 'dispatch').click();
  await clickButton(admin, 'Members');
  await clickButton(admin, 'Remove Luis Ortega');
  await clickButton(admin, 'Remove');

  await expect(admin.getByText('Members · 2')).toBeVisible();
  await expect(driver.getByText('No conversations yet')).toBeVisible();
});
