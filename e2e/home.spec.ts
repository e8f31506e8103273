import type {Page} from '@playwright/test';

import {openAlerts} from './support/alertActions';
import {disconnectNetwork, reconnectNetwork, waitForStoredText} from './support/appActions';
import {expect, test} from './support/fixtures';
import {getMessageRow} from './support/messagingActions';

function getLoadCards(page: Page) {
  return page.getByRole('button', {name: /^DR-\d+ /});
}

test('acceptance check 9: a stuck load is under the Stuck filter, and the Home count rises by 1', async ({
  org,
  openApp,
}) => {
  const load = await org.createLoad();
  const page = await openApp(org.dispatcher);
  await expect(page.getByRole('button', {name: '0 Stuck'})).toBeVisible();

  await org.updateLoad(load.id, {status: 'stuck'});

  await page.getByRole('button', {name: '1 Stuck', exact: true}).click();
  await expect(page.getByRole('radio', {name: /^Stuck/})).toBeChecked();
  await expect(getLoadCards(page)).toContainText([load.reference]);
});

test('each Home count equals the length of the list it opens', async ({
  org,
  connectUser,
  openApp,
}) => {
  const loadFields = [
    {status: 'stuck', dispatcherId: org.dispatcher.id},
    {atRisk: true, needsUserIds: [org.dispatcher.id]},
    {atRisk: true},
    {atRisk: true, status: 'delivered'},
    {},
  ];
  for (const [index, fields] of loadFields.entries()) {
    await org.createLoad({id: `L${index}`, reference: `DR-100${index}`, ...fields});
  }
  const dispatcher = await connectUser(org.dispatcher);
  await dispatcher.fetchJson('POST', '/loads/L0/channel');
  const page = await openApp(org.dispatcher);

  for (const [label, count] of Object.entries({Stuck: 1, 'At risk': 3, 'Needs me': 2})) {
    await page.getByRole('tab', {name: 'Home'}).click();
    await page.getByRole('button', {name: `${count} ${label}`, exact: true}).click();
    await expect(getLoadCards(page)).toHaveCount(count);
  }
  expect(await dispatcher.fetchJson('GET', '/home')).toMatchObject({
    stuckCount: 1,
    atRiskCount: 3,
    needsMeCount: 2,
  });
});

test('Home and Alerts are readable after an offline restart', async ({
  org,
  connectUser,
  openApp,
}) => {
  const billing = await connectUser(org.billing);
  const channel = await billing.createChannel();
  await billing.sendMessage(channel.id, 'Bluefin is on credit hold', {escalation: {}});
  const page = await openApp(org.dispatcher);
  await waitForStoredText(page, 'home', 'credit hold');
  await waitForStoredText(page, 'alerts', 'credit hold');
  await page.waitForFunction(() =>
    /fetchedAt":"\d/.test(sessionStorage.getItem('persist:loads') ?? ''),
  );

  await disconnectNetwork(page);
  await page.reload();

  await expect(page.getByRole('heading', {name: '1 open escalation'})).toBeVisible();
  await openAlerts(page);
  await expect(page.getByRole('button', {name: /^Aisha Bello escalated/})).toBeVisible();
});

test('a reply sent while the app is offline is listed on Home until its thread is viewed', async ({
  org,
  connectUser,
  openApp,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const driver = await connectUser(org.driver);
  const channel = await dispatcher.createChannel({memberIds: [org.driver.id]});
  const question = await driver.sendMessage(channel.id, 'Where do I drop?');
  const phone = await openApp(org.driver);
  const tablet = await openApp(org.driver);
  const name = /^Maria Chen replied in dispatch, 1 unread, Door 12/;
  await disconnectNetwork(phone);
  await dispatcher.sendMessage(channel.id, 'Door 12', {parentId: question.id});
  await expect(tablet.getByRole('button', {name})).toBeVisible();

  await reconnectNetwork(phone);
  await phone.getByRole('button', {name}).click();

  await expect(getMessageRow(phone, 'Door 12')).toBeVisible();
  await expect(tablet.getByRole('heading', {name: 'All clear'})).toBeVisible();
});
