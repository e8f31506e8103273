import {expect, test} from './support/fixtures';
import {
  chooseMessageOption,
  getComposer,
  getMessageRow,
  openConversation,
  openMessageMenu,
  sendText,
} from './support/messagingActions';

test('acceptance check 3: a reply appears only in its thread, and the parent counts it', async ({
  org,
  connectUser,
  openApp,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await dispatcher.createChannel({memberIds: [org.driver.id]});
  await dispatcher.sendMessage(channel.id, 'Who can take the Edison run?');
  const page = await openApp(org.driver);
  await openConversation(page, 'dispatch');

  await chooseMessageOption(page, 'Who can take the Edison run?', 'Reply in thread');
  await expect(page.getByRole('heading', {name: 'Thread'})).toBeVisible();
  await sendText(page, 'I can, after lunch');
  await expect(getMessageRow(page, 'I can, after lunch')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();

  await expect(page.getByRole('button', {name: /^1 reply/})).toBeVisible();
  await expect(getMessageRow(page, 'I can, after lunch')).toHaveCount(0);
});

test('two people talk live, and each sees that the other has read', async ({
  org,
  connectUser,
  openApp,
}) => {
  await (await connectUser(org.dispatcher)).createDm([org.driver.id]);
  const dispatcherPage = await openApp(org.dispatcher);
  const driverPage = await openApp(org.driver);
  await openConversation(dispatcherPage, 'Luis Ortega');
  await openConversation(driverPage, 'Maria Chen');

  await sendText(dispatcherPage, 'Are you at the gate?');
  await expect(getMessageRow(driverPage, 'Are you at the gate?')).toBeVisible();
  await sendText(driverPage, 'Third in line');

  await expect(getMessageRow(dispatcherPage, 'Third in line')).toBeVisible();
  await expect(getMessageRow(dispatcherPage, 'Are you at the gate?')).toContainText('Seen');
  await expect(getMessageRow(driverPage, 'Third in line')).toContainText('Seen');
});

test('an edit, a reaction and a deletion reach a teammate', async ({org, connectUser, openApp}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await dispatcher.createChannel({memberIds: [org.driver.id]});
  await dispatcher.sendMessage(channel.id, 'Use door 4');
  const authorPage = await openApp(org.dispatcher);
  const readerPage = await openApp(org.driver);
  await openConversation(authorPage, 'dispatch');
  await openConversation(readerPage, 'dispatch');

  await chooseMessageOption(authorPage, 'Use door 4', 'Edit');
  await expect(getComposer(authorPage)).toHaveValue('Use door 4');
  await getComposer(authorPage).fill('Use door 5');
  await authorPage.getByRole('button', {name: 'Save'}).click();
  await expect(getMessageRow(readerPage, 'Use door 5 (edited)')).toBeVisible();

  await openMessageMenu(readerPage, 'Use door 5');
  await readerPage.getByRole('checkbox', {name: 'Thumbs up'}).click();
  await expect(authorPage.getByRole('checkbox', {name: 'Thumbs up, 1'})).toBeVisible();

  await chooseMessageOption(authorPage, 'Use door 5', 'Delete');
  await authorPage.getByRole('button', {name: 'Delete message'}).click();
  await expect(getMessageRow(readerPage, 'Message deleted')).toBeVisible();
});

test('scrolling up loads older pages, and one tap returns to the latest message', async ({
  org,
  connectUser,
  openApp,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await dispatcher.createChannel({memberIds: [org.driver.id]});
  for (let number = 1; number <= 120; number++) {
    await dispatcher.sendMessage(channel.id, `Update ${number}.`);
  }
  const page = await openApp(org.driver);
  await openConversation(page, 'dispatch');
  await expect(getMessageRow(page, 'Update 120.')).toBeInViewport();

  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessageRow(page, 'Update 1.')).toBeInViewport({timeout: 200});
  }).toPass();
  await page.getByRole('button', {name: 'Jump to latest'}).click();

  await expect(getMessageRow(page, 'Update 120.')).toBeInViewport();
});

test('a member who is removed from a private channel loses its messages', async ({
  org,
  connectUser,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpStatus(404);
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await dispatcher.createChannel({
    visibility: 'private',
    memberIds: [org.driver.id],
  });
  await dispatcher.sendMessage(channel.id, 'Gate code is 4471');
  const page = await openApp(org.driver);
  await openConversation(page, 'dispatch');
  await expect(getMessageRow(page, 'Gate code is 4471')).toBeVisible();

  await dispatcher.http.delete(`/conversations/${channel.id}/members/${org.driver.id}`);

  await expect(page.getByText('No longer available')).toBeVisible();
  await expect(page.getByText('Gate code is 4471')).toHaveCount(0);
});
