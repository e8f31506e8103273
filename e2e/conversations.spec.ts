import {disconnectNetwork, reconnectNetwork} from './support/appActions';
import {clickButton, getConversationRow, openConversationsTab} from './support/conversationActions';
import {expect, test} from './support/fixtures';

test('acceptance check 2, channel half: only its members see a new private channel', async ({
  org,
  openApp,
  connectUser,
}) => {
  const [creator, member] = await Promise.all([openApp(org.dispatcher), openApp(org.billing)]);
  await Promise.all([creator, member].map(openConversationsTab));

  await clickButton(creator, 'Create your first channel');
  await creator.getByLabel('Name', {exact: true}).fill('Lane-Newark');
  await creator.getByRole('radio', {name: 'Private'}).click();
  await clickButton(creator, 'Add');
  await creator.getByRole('checkbox', {name: 'Aisha Bello'}).click();
  await clickButton(creator, 'Done');
  await expect(creator.getByText('Members · 2')).toBeVisible();
  await clickButton(creator, 'Create channel');

  await expect(creator.getByRole('heading', {name: 'Lane-Newark'}).first()).toBeVisible();
  await expect(getConversationRow(member, 'Lane-Newark')).toBeVisible();

  // A public channel with a similar name shows that the non-member's search did run.
  await (await connectUser(org.dispatcher)).createChannel({name: 'Lane-Edison'});
  const nonMember = await openApp(org.admin);
  await openConversationsTab(nonMember);
  await clickButton(nonMember, 'Browse channels');
  await expect(nonMember.getByText(/^Lane-/)).toHaveText(['Lane-Edison']);
  await nonMember.getByRole('searchbox').fill('Lane-Newark');
  await expect(nonMember.getByText('No channels match')).toBeVisible();
});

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
