import {disconnectNetwork, waitForStoredText} from './support/appActions';
import {clickButton} from './support/conversationActions';
import {getCard, openLoad, openLoadsTab} from './support/fileActions';
import {expect, test} from './support/fixtures';
import {getMessageRow, openConversation, sendText} from './support/messagingActions';

test('acceptance check 9: a load that becomes stuck appears under the Stuck filter', async ({
  org,
  openApp,
}) => {
  const load = await org.createLoad();
  const page = await openApp(org.dispatcher);
  await openLoadsTab(page, 'Stuck');
  await expect(page.getByText('No loads are stuck')).toBeVisible();

  await org.updateLoad(load.id, {status: 'stuck', stuckReason: 'No chassis'});

  await expect(getCard(page, load.reference)).toContainText('No chassis');
  await expect(page.getByRole('radio', {name: 'Stuck 1'})).toBeChecked();
});

test('a load with only nine fields works in the list, its detail and its channel', async ({
  org,
  openApp,
}) => {
  await org.createLoad({
    container: 'MSKU1234567',
    lane: 'Newark-Port',
    customerId: 'C9',
    status: 'stuck',
    atRisk: true,
    eta: '2025-03-01T14:00:00Z',
    updatedAt: '2025-02-28T09:12:00Z',
  });
  const page = await openApp(org.dispatcher);

  await openLoadsTab(page, 'Needs attention');
  await expect(getCard(page, 'DR-1001')).toContainText('Newark → Port');
  await getCard(page, 'DR-1001').click();
  await expect(page.getByText('Mar 1, 2025 9:00 AM')).toBeVisible();
  await getCard(page, 'Load channel').click();
  await sendText(page, 'Any news?');

  await expect(getCard(page, 'Stuck')).toContainText('MSKU 123456 7 · Newark → Port');
  await expect(getMessageRow(page, 'Any news?')).not.toContainText('Pending');
  await expect(page.locator('body')).not.toContainText(/null|undefined|Invalid date|C9/);
});

test('a picked load and a typed container number both open the load', async ({
  org,
  connectUser,
  openApp,
}) => {
  await org.createLoad();
  await (await connectUser(org.dispatcher)).createChannel();
  const page = await openApp(org.dispatcher);
  await openConversation(page, 'dispatch');

  await clickButton(page, 'Link a load');
  await page.getByLabel('Search loads').fill('dr 1001');
  await page.getByRole('radio', {name: /^DR-1001/}).click();
  await expect(getCard(page, 'Linked to DR-1001')).toBeVisible();
  await sendText(page, 'Who has msku 123456-5?');

  await page.getByRole('link', {name: 'msku 123456-5'}).click();
  await expect(page.getByRole('heading', {name: 'DR-1001'})).toBeVisible();
  await clickButton(page, 'Back');
  await getCard(page, 'DR-1001').click();
  await expect(page.getByRole('heading', {name: 'DR-1001'})).toBeVisible();
});

test('loads stay readable, with their age, after an offline restart', async ({org, openApp}) => {
  await org.createLoad();
  const page = await openApp(org.dispatcher);
  await openLoad(page, 'DR-1001');
  await expect(page.getByText('No POD')).toBeVisible();
  await waitForStoredText(page, 'loads', 'DR-1001');

  await disconnectNetwork(page);
  await page.reload();
  await openLoad(page, 'DR-1001');

  await expect(page.getByText('No POD')).toBeVisible();
  await expect(page.getByText(/^Updated /).filter({visible: true})).toBeVisible();
});
