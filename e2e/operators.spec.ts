import type {Page} from '@playwright/test';

import {clickButton} from './support/conversationActions';
import {buildPdf, chooseFiles, createLoadChannel, getCard, openLoad} from './support/fileActions';
import {expect, test} from './support/fixtures';
import {chooseMessageOption, getMessageRow, sendText} from './support/messagingActions';
import {readStackUrls} from './support/stackUrls';

async function openLoadChannel(page: Page) {
  await openLoad(page, 'DR-1001');
  await getCard(page, 'Load channel').click();
}

test('acceptance check 4: "@billing send invoice" gets a reply and an action in its thread', async ({
  org,
  openApp,
}) => {
  await org.createLoad({status: 'delivered'});
  const page = await openApp(org.dispatcher);
  await openLoadChannel(page);

  await sendText(page, '@billing send invoice');
  await clickButton(page, 'Billing answered');

  await expect(page.getByRole('heading', {name: 'Thread'})).toBeVisible();
  const reply = getMessageRow(page, 'has no POD');
  await expect(reply.getByText('Failed', {exact: true})).toBeVisible();
  await expect(reply.getByRole('button', {name: 'Try again'})).toBeVisible();
});

test('upload a POD, ask for the invoice, approve: the email has both attachments and the load has the invoice', async ({
  org,
  openApp,
}) => {
  // Tests share one mail sink, so the file's name identifies this test's email.
  const podName = `POD ${org.billing.id}.pdf`;
  await org.createLoad({status: 'delivered'});
  const page = await openApp(org.billing);
  await openLoadChannel(page);
  await clickButton(page, 'Attach');
  await chooseFiles(page, 'Choose a document', await buildPdf(podName));
  await expect(getCard(page, `Remove ${podName}`)).toBeVisible();
  await clickButton(page, 'Send');
  await expect(getCard(page, podName)).toContainText('on DR-1001');
  await clickButton(page, 'Back');

  await clickButton(page, 'Ask operator');
  await page.getByRole('radio', {name: 'Billing'}).click();
  await clickButton(page, 'Send invoice');
  await clickButton(page, 'Approve');

  await expect(getMessageRow(page, 'To ap@')).toContainText('Done');
  await clickButton(page, 'Back');
  await expect(getCard(page, 'INV-\\d+\\.pdf')).toBeVisible();
  await expect(getCard(page, 'Sent invoice')).toContainText('Done');
  await page.goto(`${readStackUrls().platform}/mail`);
  const email = page.getByRole('article').filter({hasText: podName});
  await expect(email).toContainText(/Attached: INV-\d+\.pdf/);
  await expect(email).toContainText(`Attached: ${podName}`);
});

test('a proposal waits on the asker’s Home, and a teammate sees its outcome live', async ({
  org,
  connectUser,
  openApp,
}) => {
  const load = await org.createLoad();
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await createLoadChannel(dispatcher, load.id);
  const askerPage = await openApp(org.dispatcher);
  const teammatePage = await openApp(org.billing);
  await openLoadChannel(teammatePage);
  await dispatcher.sendMessage(channel.id, '@billing add a $75 lumper charge');
  await clickButton(teammatePage, 'Billing answered');
  await expect(teammatePage.getByText('Waiting for Maria')).toBeVisible();

  await getCard(askerPage, 'Add \\$75').click();
  await clickButton(askerPage, 'Reject');

  await expect(getMessageRow(teammatePage, '$75.00')).toContainText('Rejected');
  await expect(askerPage.getByText('Waiting for your approval')).toHaveCount(0);
});

test('deleting a request shows its proposal as Withdrawn', async ({org, openApp}) => {
  const request = 'Add a $75 lumper charge to 1001';
  await org.createLoad();
  const page = await openApp(org.billing);
  await page.getByLabel('Ask the command assistant').fill(request);
  await clickButton(page, 'Send request');
  await expect(page.getByText('Needs your approval')).toBeVisible();

  await chooseMessageOption(page, request, 'Delete');
  await clickButton(page, 'Delete message');

  await expect(getMessageRow(page, 'The request was deleted.')).toContainText('Withdrawn');
});

test('a suggestion on Home gets a report whose row opens the load', async ({org, openApp}) => {
  await org.createLoad({needsUserIds: [org.driver.id]});
  const page = await openApp(org.driver);

  await clickButton(page, 'What needs me?');
  await getCard(page, 'Load: DR-1001').click();

  await expect(page.getByRole('heading', {name: 'DR-1001'})).toBeVisible();
});
