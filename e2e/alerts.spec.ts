import type {APIRequestContext, Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {getNotification, openAlerts, sendCustomerReply} from './support/alertActions';
import {disconnectNetwork, reconnectNetwork} from './support/appActions';
import {expect, test} from './support/fixtures';
import {chooseMessageOption, getMessageRow, openConversation} from './support/messagingActions';
import {readStackUrls} from './support/stackUrls';

async function setNotifyLevel(page: Page, level: string) {
  await openConversation(page, 'dispatch');
  await page.getByRole('button', {name: /^Notification settings/}).click();
  const response = page.waitForResponse(/notify-pref/);
  await page.getByRole('radio', {name: level}).click();
  await response;
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
}

async function readSentMail(request: APIRequestContext) {
  return (await request.get(`${readStackUrls().platform}/mail`)).text();
}

test('acceptance check 8: a muted channel sends no push, and a mention alerts at mentions-only', async ({
  org,
  connectUser,
  openApp,
}) => {
  const [dispatcher, driver, billing] = await Promise.all(
    [org.dispatcher, org.driver, org.billing].map(connectUser),
  );
  const channel = await dispatcher.createChannel({memberIds: [org.driver.id, org.billing.id]});
  const page = await openApp(org.dispatcher);

  for (const level of ['Muted', 'Mentions only']) {
    await setNotifyLevel(page, level);
    const {body} = await driver.sendMessage(channel.id, `Posted at level ${level}`);
    // The push to a member at the default level shows that the message's job has run.
    await billing.waitForEvent('push:message', push => push.body === body);
  }
  await driver.sendMessage(channel.id, '@Maria call me');

  await expect(getNotification(page)).toContainText('@Maria call me');
  await expect.poll(() => dispatcher.listEvents('push:message')).toMatchObject([{kind: 'mention'}]);
});

test('a notification opens its message, which clears the badge', async ({
  org,
  connectUser,
  openApp,
}) => {
  const billing = await connectUser(org.billing);
  const channel = await billing.createChannel({memberIds: [org.dispatcher.id]});
  const parent = await billing.sendMessage(channel.id, 'Bluefin rates');
  const page = await openApp(org.dispatcher);
  await expect(page.getByText('Bluefin rates')).toBeVisible();
  await billing.sendMessage(channel.id, '@Maria can we pre-pull?', {parentId: parent.id});
  await expect(page).toHaveTitle('(1) Outgate');

  await getNotification(page).click();

  await expect(page.getByTestId('highlighted-message')).toContainText('can we pre-pull?');
  await expect(page).toHaveTitle('Outgate');
});

test('a driver reports a problem offline, and the dispatcher takes and resolves it', async ({
  org,
  openApp,
}) => {
  await org.createLoad({dispatcherId: org.dispatcher.id, driverId: org.driver.id});
  const dispatcherPage = await openApp(org.dispatcher);
  const driverPage = await openApp(org.driver);
  await driverPage.getByRole('button', {name: 'Send update'}).click();
  await driverPage.getByRole('button', {name: 'Arrived'}).click();
  await expect(getNotification(dispatcherPage)).toContainText('Arrived at');

  await disconnectNetwork(driverPage);
  await driverPage.getByRole('button', {name: 'Problem'}).click();
  await driverPage.getByRole('button', {name: 'No chassis'}).click();
  await driverPage.getByRole('button', {name: 'Send escalation'}).click();
  await expect(getMessageRow(driverPage, 'No chassis')).toContainText('Pending');
  await reconnectNetwork(driverPage);

  await expect(dispatcherPage.getByRole('heading', {name: '1 load needs you'})).toBeVisible();
  await dispatcherPage.getByRole('button', {name: /^No chassis/}).click();
  await dispatcherPage.getByRole('button', {name: 'I’m on it'}).click();
  await expect(getMessageRow(driverPage, 'No chassis')).toContainText('Maria is on it');
  await dispatcherPage.getByRole('button', {name: 'Resolve'}).click();
  await dispatcherPage.getByRole('button', {name: 'Mark resolved'}).click();
  await expect(getMessageRow(driverPage, 'No chassis')).toContainText('Resolved by Maria');
});

test('an escalated message is emailed to an assignee who is not connected', async ({
  org,
  connectUser,
  openApp,
  request,
}) => {
  const billing = await connectUser(org.billing);
  const channel = await billing.createChannel({memberIds: [org.dispatcher.id]});
  await billing.sendMessage(channel.id, 'Bluefin is on credit hold');
  const page = await openApp(org.dispatcher);
  await openConversation(page, 'dispatch');

  await chooseMessageOption(page, 'Bluefin is on credit hold', 'Escalate');
  await page.getByRole('button', {name: /^Assign to/}).click();
  await page.getByRole('radio', {name: /Tom Novak/}).click();
  await expect(page.getByRole('button', {name: 'Assign to: Tom Novak'})).toBeVisible();
  await page.getByRole('button', {name: 'Send escalation'}).click();

  await expect(getMessageRow(page, 'Waiting for Tom')).toBeVisible();
  await expect.poll(() => readSentMail(request)).toContain(org.admin.email);
  expect(await readSentMail(request)).not.toContain(org.billing.email);
});

test('a customer reply stays plain text and is answered by email', async ({
  org,
  openApp,
  request,
}) => {
  const fromEmail = `${randomUUID()}@bluefin.example`;
  await sendCustomerReply(org, {fromEmail, subject: '<b>POD</b>', body: '<img src=x> @Billing'});
  const page = await openApp(org.customerService);
  await openAlerts(page);
  await page.getByRole('button', {name: /^Bluefin Foods replied/}).click();
  await expect(getMessageRow(page, '<b>POD</b>')).toContainText('<img src=x> @Billing');

  await page.getByRole('button', {name: 'Answer by email'}).click();
  await expect(page.getByText(fromEmail, {exact: true})).toBeVisible();
  await page.getByRole('textbox', {name: 'Your answer'}).fill('Sending it now');
  await page.getByRole('button', {name: 'Send email'}).click();

  await expect(getMessageRow(page, 'Sending it now')).toContainText('Emailed to the customer');
  expect(await readSentMail(request)).toContain(fromEmail);
});

test('a global switch silences pushes and keeps the alert', async ({org, connectUser, openApp}) => {
  const load = await org.createLoad();
  const dispatcher = await connectUser(org.dispatcher);
  const page = await openApp(org.dispatcher);
  await page.getByRole('button', {name: 'Settings'}).click();
  const saveResponse = page.waitForResponse(response => response.request().method() === 'PUT');
  await page.getByRole('switch', {name: 'Loads at risk'}).click();
  await saveResponse;

  await org.updateLoad(load.id, {atRisk: true});

  await expect(page).toHaveTitle('(1) Outgate');
  expect(dispatcher.listEvents('push:message')).toEqual([]);
});
