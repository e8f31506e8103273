import {disconnectNetwork} from '../support/appActions';
import {
  clickButton,
  getConversationRow,
  openConversationsTab,
} from '../support/conversationActions';
import {openConversation} from '../support/messagingActions';
import {captureScene, getDemoLogin, test} from '../support/sceneFixtures';

test('conversation list', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));
  await openConversationsTab(page);
  await getConversationRow(page, 'Darnell Price').click();
  await page.getByRole('textbox', {name: 'Message'}).fill('After this one, grab the empty');
  await clickButton(page, 'Back');
  await captureScene(page, 'conversations');

  await disconnectNetwork(page);
  await page.getByRole('radio', {name: 'Unread'}).click();
  await clickButton(page, 'New conversation');
  await captureScene(page, 'conversations-offline-menu');
});

test('empty conversation list', async ({openApp}) => {
  const page = await openApp(getDemoLogin('empty org'));
  await openConversationsTab(page);
  await page.getByText('No conversations yet').waitFor();
  await captureScene(page, 'conversations-empty');
});

test('browse channels', async ({openApp}) => {
  const page = await openApp(getDemoLogin('driver'));
  await openConversationsTab(page);
  await page.getByText('Ask Command').waitFor();
  await captureScene(page, 'conversations-driver');

  await clickButton(page, 'New conversation');
  await page.getByRole('button', {name: 'Browse channels'}).click();
  await page.getByText('Joined').first().waitFor();
  await captureScene(page, 'browse-channels');

  await page.getByRole('button', {name: /^Bluefin Foods/}).click();
  await page.getByTestId('message-row').first().waitFor();
  await captureScene(page, 'conversation-join');
});

test('removal from a private channel', async ({org, connectUser, openApp, consoleMonitor}) => {
  consoleMonitor.allowHttpStatus(404);
  const admin = await connectUser(org.admin);
  const {id} = await admin.createChannel({visibility: 'private', memberIds: [org.driver.id]});
  const page = await openApp(org.driver);
  await openConversation(page, 'dispatch');
  await admin.http.delete(`/conversations/${id}/members/${org.driver.id}`);
  await page.getByText('No longer available').waitFor();
  await captureScene(page, 'conversation-unavailable');
});

test('new channel', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));
  await openConversationsTab(page);
  await clickButton(page, 'New conversation');
  await page.getByRole('button', {name: 'New channel'}).click();
  await page.getByRole('radio', {name: 'Private'}).click();
  await page.getByRole('radio', {name: 'Load', exact: true}).click();
  await page.getByRole('radio', {name: 'DR-1040'}).waitFor();
  await captureScene(page, 'new-channel-load-picker');

  await page.getByRole('radio', {name: 'DR-1040'}).click();
  await clickButton(page, 'Add');
  await page.getByRole('checkbox', {name: 'Aisha Bello'}).click();
  await clickButton(page, 'Done');
  await page.getByText('Members · 2').waitFor();
  await captureScene(page, 'new-channel');
});

test('new message', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));
  await openConversationsTab(page);
  await clickButton(page, 'New conversation');
  await page.getByRole('button', {name: 'New message'}).click();
  await page.getByRole('checkbox', {name: 'Aisha Bello'}).click();
  await page.getByRole('checkbox', {name: 'Darnell Price'}).click();
  await captureScene(page, 'new-message');
});

test('channel settings', async ({openApp}) => {
  const page = await openApp(getDemoLogin('admin'));
  await openConversationsTab(page);
  await getConversationRow(page, 'dispatch').click();
  await clickButton(page, 'Notification settings');
  await captureScene(page, 'notification-settings');

  await clickButton(page, 'Back');
  await clickButton(page, 'Members');
  await captureScene(page, 'members');

  await clickButton(page, 'Rename channel');
  await page.getByLabel('Name', {exact: true}).clear();
  await clickButton(page, 'Save');
  await captureScene(page, 'members-rename-invalid');
});
