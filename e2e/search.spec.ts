import {disconnectNetwork, reconnectNetwork} from './support/appActions';
import {clickButton, getConversationRow, openConversationsTab} from './support/conversationActions';
import {buildPdf, uploadFile, type TestFile} from './support/fileActions';
import {expect, test} from './support/fixtures';
import {getMessageRow, openConversation, sendText} from './support/messagingActions';
import {
  getResult,
  getSearchBox,
  searchText,
  selectTab,
  waitForFileMatches,
} from './support/searchActions';
import type {UserClient} from './support/UserClient';

async function sendNumberedMessages(
  client: UserClient,
  channelId: string,
  prefix: string,
  count: number,
) {
  for (let number = 1; number <= count; number++) {
    await client.sendMessage(channelId, `${prefix} ${number}.`);
  }
}

async function postFile(client: UserClient, file: TestFile) {
  const channel = await client.createChannel();
  await client.sendMessage(channel.id, '', {fileIds: [(await uploadFile(client, file)).id]});
}

test('acceptance check 2: a non-member finds neither a new private channel nor its messages', async ({
  org,
  openApp,
}) => {
  const [creator, member, nonMember] = await Promise.all(
    [org.dispatcher, org.billing, org.admin].map(user => openApp(user)),
  );
  await Promise.all([creator, member].map(openConversationsTab));

  await clickButton(creator, 'Create your first channel');
  await creator.getByLabel('Name', {exact: true}).fill('Lane-Newark');
  await creator.getByRole('radio', {name: 'Private'}).click();
  await clickButton(creator, 'Add');
  await creator.getByRole('checkbox', {name: 'Aisha Bello'}).click();
  await clickButton(creator, 'Done');
  await expect(creator.getByText('Members · 2')).toBeVisible();
  await clickButton(creator, 'Create channel');
  await sendText(creator, 'Newark rates rise on Monday');
  await expect(getConversationRow(member, 'Lane-Newark')).toContainText('Newark rates');
  await Promise.all([member, nonMember].map(page => searchText(page, 'newark')));

  await expect(member.getByRole('button', {name: 'Open Lane-Newark'})).toBeVisible();
  await expect(getResult(member, 'Newark rates rise on Monday')).toBeVisible();
  await expect(nonMember.getByText('No messages found')).toBeVisible();
  await expect(nonMember.getByRole('tab', {name: 'Messages, 0 results'})).toBeVisible();
  await expect(nonMember.getByText('Lane-Newark')).toBeHidden();
});

test('acceptance check 10: "4471" finds BOL-4471.pdf on the Files tab', async ({
  org,
  openApp,
  connectUser,
}) => {
  await postFile(
    await connectUser(org.billing),
    await buildPdf('BOL-4471.pdf', ['Bill of lading']),
  );
  const page = await openApp(org.dispatcher);

  await searchText(page, '4471');
  await selectTab(page, 'Files, 1 result');

  await expect(getResult(page, 'BOL-4471.pdf').getByTestId('search-highlight')).toHaveText('4471');
});

test('a very old message opens highlighted and in view among its neighbors', async ({
  org,
  openApp,
  connectUser,
}) => {
  const billing = await connectUser(org.billing);
  const {id} = await billing.createChannel();
  await sendNumberedMessages(billing, id, 'Earlier', 60);
  await billing.sendMessage(id, 'The gate code is 7731');
  await sendNumberedMessages(billing, id, 'Later', 200);
  const page = await openApp(org.dispatcher);

  await searchText(page, 'gate code');
  await getResult(page, '7731').click();

  await expect(page.getByTestId('highlighted-message')).toContainText('The gate code is 7731');
  await expect(page.getByTestId('highlighted-message')).toBeInViewport({ratio: 1});
  await expect(getMessageRow(page, 'Earlier 60.')).toBeInViewport();
  await expect(getMessageRow(page, 'Later 1.')).toBeInViewport();
});

test('a reply opens in its thread', async ({org, openApp, connectUser}) => {
  const billing = await connectUser(org.billing);
  const {id} = await billing.createChannel();
  const parent = await billing.sendMessage(id, 'Who has the reefer?');
  await billing.sendMessage(id, 'The genset is fueled', {parentId: parent.id});
  const page = await openApp(org.dispatcher);

  await searchText(page, 'genset');
  await getResult(page, 'Thread reply').click();

  await expect(page.getByRole('heading', {name: 'Thread'})).toBeVisible();
  await expect(getMessageRow(page, 'Who has the reefer?')).toBeVisible();
  await expect(page.getByTestId('highlighted-message')).toContainText('The genset is fueled');
});

test('a PDF opens at the page that matches', async ({org, openApp, connectUser}) => {
  const billing = await connectUser(org.billing);
  await postFile(
    billing,
    await buildPdf('packet.pdf', ['Cover', 'Terms', 'Seal 88213', 'Rates', 'Notes']),
  );
  await waitForFileMatches(billing, '88213');
  const page = await openApp(org.dispatcher);

  await searchText(page, '88213');
  await clickButton(page, 'See 1 file');
  await getResult(page, 'Page 3 · Seal 88213').click();

  await expect(page.getByText('Page 3 of 5')).toBeVisible();
});

test('the last digits of a container open its load', async ({org, openApp}) => {
  await org.createLoad();
  const page = await openApp(org.dispatcher);

  await searchText(page, 'the box ending 4565');
  await clickButton(page, 'See 1 load');
  await getResult(page, 'DR-1001').click();

  await expect(page.getByRole('heading', {name: 'DR-1001'})).toBeVisible();
});

test('Back returns to the same results and scroll position', async ({
  org,
  openApp,
  connectUser,
}) => {
  const billing = await connectUser(org.billing);
  await sendNumberedMessages(billing, (await billing.createChannel()).id, 'Chassis', 50);
  const page = await openApp(org.dispatcher);
  await searchText(page, 'chassis');
  await getResult(page, 'Chassis 50.').hover();
  const secondPageResult = getResult(page, 'Chassis 20.');
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(secondPageResult).toBeInViewport({ratio: 1, timeout: 300});
  }).toPass({intervals: [0]});
  await secondPageResult.hover();
  const expectedBox = await secondPageResult.boundingBox();

  await secondPageResult.click();
  await expect(page.getByTestId('highlighted-message')).toContainText('Chassis 20.');
  await clickButton(page, 'Back');

  await expect(getSearchBox(page)).toHaveValue('chassis');
  await expect.poll(() => secondPageResult.boundingBox()).toEqual(expectedBox);
});

test('picked filters narrow the results', async ({org, openApp, connectUser}) => {
  const [billing, driver] = await Promise.all([org.billing, org.driver].map(connectUser));
  const {id} = await billing.createChannel();
  await billing.sendMessage(id, 'Chassis billed');
  await driver.sendMessage(id, 'Chassis returned');
  const page = await openApp(org.dispatcher);

  await searchText(page, 'chassis from:');
  await clickButton(page, 'Add filter From Luis Ortega');
  await clickButton(page, 'Date');
  await page.getByRole('radio', {name: 'Past 7 days'}).click();

  await expect(page.getByRole('button', {name: /^Remove filter/})).toHaveText([
    'Past 7 days',
    'From Luis Ortega',
  ]);
  await expect(getResult(page, 'Chassis')).toHaveText([/Chassis returned/]);
});

test('search within a conversation stays in it, and Back returns to it', async ({
  org,
  openApp,
  connectUser,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  for (const name of ['dispatch', 'yard']) {
    await dispatcher.sendMessage(
      (await dispatcher.createChannel({name})).id,
      `Chassis for ${name}`,
    );
  }
  const page = await openApp(org.dispatcher);
  await openConversation(page, 'yard');

  await clickButton(page, 'Members');
  await clickButton(page, 'Search this conversation');
  await getSearchBox(page).pressSequentially('chassis');
  await expect(page.getByTestId('search-highlight')).toHaveText(['Chassis']);
  await getResult(page, 'Chassis for yard').click();
  await expect(page.getByTestId('highlighted-message')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getSearchBox(page)).toHaveValue('chassis');
  await clickButton(page, 'Back');

  await expect(page.getByRole('heading', {name: 'yard', exact: true})).toBeVisible();
  await expect(getMessageRow(page, 'Chassis for yard')).toBeVisible();
});

test('offline search matches cached messages until the connection returns', async ({
  org,
  openApp,
  connectUser,
}) => {
  const billing = await connectUser(org.billing);
  const {id} = await billing.createChannel({memberIds: [org.dispatcher.id]});
  await billing.sendMessage(id, 'Ask for José Muñoz at door 4');
  await billing.sendMessage((await billing.createChannel({name: 'yard'})).id, 'Muñoz signed');
  const page = await openApp(org.dispatcher);
  await openConversation(page, 'dispatch');
  await expect(getMessageRow(page, 'door 4')).toBeVisible();
  await clickButton(page, 'Back');
  await disconnectNetwork(page);

  await searchText(page, 'MUNO');

  await expect(page.getByText('Searching only what’s saved on this phone.')).toBeVisible();
  await expect(page.getByTestId('search-highlight')).toHaveText(['Muño']);
  await getResult(page, 'door 4').click();
  await expect(page.getByTestId('highlighted-message')).toContainText('door 4');
  await clickButton(page, 'Back');
  await reconnectNetwork(page);
  await expect(getResult(page, 'Muñoz signed')).toBeVisible();
});
