import {disconnectNetwork, reconnectNetwork} from '../support/appActions';
import {
  getComposer,
  getMessageRow,
  openConversation,
  openMessageMenu,
  sendText,
} from '../support/messagingActions';
import {captureScene, expect, test} from '../support/sceneFixtures';

test('conversation, menu, mention picker and thread', async ({org, connectUser, openApp}) => {
  const [dispatcher, billing, driver] = await Promise.all(
    [org.dispatcher, org.billing, org.driver].map(connectUser),
  );
  const {id} = await dispatcher.createChannel({memberIds: [org.billing.id, org.driver.id]});
  const parent = await billing.sendMessage(id, 'Receiver closes at 3. Last free day is today.');
  await driver.sendMessage(id, 'I can be there by 1:30.', {parentId: parent.id});
  await dispatcher.sendMessage(id, 'Booked door 4 for you.', {parentId: parent.id});
  await driver.fetchJson('PUT', `/messages/${parent.id}/reactions`, {
    kind: 'thumbs_up',
    selected: true,
  });
  const {sequence} = await dispatcher.sendMessage(id, '@Luis pull this one first please');
  for (const client of [dispatcher, billing, driver]) {
    client.emitEvent('read:mark', {conversationId: id, sequence});
  }
  await driver.sendMessage(id, 'Two-hour line at the north gate.');
  await driver.sendMessage(id, '@Maria the trouble window is on (973) 555-0142');
  const page = await openApp(org.dispatcher);

  await openConversation(page, 'dispatch');
  await expect(page.getByText('Seen by 2')).toBeVisible();
  await captureScene(page, 'conversation');

  await page.getByRole('button', {name: /^2 replies/}).click();
  await expect(getMessageRow(page, 'Booked door 4')).toBeVisible();
  await page.getByRole('button', {name: 'Mention someone'}).click();
  await captureScene(page, 'thread-mention-picker');

  await page.getByRole('button', {name: 'Mention Billing'}).click();
  await captureScene(page, 'thread');

  await openMessageMenu(page, 'Booked door 4');
  await captureScene(page, 'message-menu');

  await page.getByRole('button', {name: 'Edit', exact: true}).click();
  await expect(page.getByText('Editing your message')).toBeVisible();
  await getComposer(page).fill('Booked door 4 for you. '.repeat(175));
  await page.getByRole('button', {name: 'Save'}).click();
  await captureScene(page, 'message-edit-too-long');
});

test('empty, offline and archived conversation', async ({org, connectUser, openApp}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const {id} = await dispatcher.createChannel({memberIds: [org.driver.id]});
  const page = await openApp(org.driver);

  await openConversation(page, 'dispatch');
  await expect(page.getByText('Write the first one.')).toBeVisible();
  await captureScene(page, 'conversation-empty');

  await dispatcher.sendMessage(id, 'Head to Elizabeth next.');
  const mistake = await dispatcher.sendMessage(id, 'Wrong channel');
  await dispatcher.fetchJson('DELETE', `/messages/${mistake.id}`);
  await expect(getMessageRow(page, 'Message deleted')).toBeVisible();
  await disconnectNetwork(page);
  await sendText(page, 'On my way. What’s the pickup number?');
  await captureScene(page, 'conversation-offline');

  await dispatcher.fetchJson('PATCH', `/conversations/${id}`, {archived: true});
  await reconnectNetwork(page);
  await expect(getMessageRow(page, 'Not sent')).toBeVisible();
  await captureScene(page, 'conversation-archived');

  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByText('1 message didn’t send.')).toBeVisible();
  await captureScene(page, 'conversations-failed-send');
});

test('long names and a message of the maximum length', async ({org, connectUser, openApp}) => {
  const displayName = 'Maria Guadalupe Fernández de la Concepción Villanueva-Ortega';
  const name = 'Elizabeth to Allentown overweight permits and tri-axle loads';
  const author = await connectUser(await org.createUser({displayName, role: 'dispatcher'}));
  const {id} = await author.createChannel({name, memberIds: [org.driver.id]});
  await author.sendMessage(id, ''.padEnd(4000, 'Scale every container before it gets on 78. '));
  await (await connectUser(org.driver)).sendMessage(id, 'Will do.');
  await author.sendMessage(id, 'Call me if it’s over.');
  const page = await openApp(org.driver);

  await openConversation(page, name);
  await expect(getMessageRow(page, 'Call me')).toBeVisible();
  await captureScene(page, 'conversation-long-content');
});
