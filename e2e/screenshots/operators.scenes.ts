import type {Page} from '@playwright/test';

import type {Message} from '@core/api/generated';

import {rewriteListItems} from '../support/apiRoutes';
import {disconnectNetwork} from '../support/appActions';
import {clickButton, openConversationsTab} from '../support/conversationActions';
import {buildPdf, createLoadChannel, getCard, uploadFile} from '../support/fileActions';
import {
  chooseMessageOption,
  getMessageRow,
  openConversation,
  sendText,
} from '../support/messagingActions';
import {captureScene, expect, getDemoLogin, test} from '../support/sceneFixtures';

async function openDetentionThread(page: Page): Promise<void> {
  await openConversation(page, 'DR-1012');
  await getMessageRow(page, 'add detention').getByRole('button').click();
}

test('approval in its thread and on its load', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));

  await openDetentionThread(page);
  await expect(page.getByText('Needs your approval')).toBeVisible();
  await captureScene(page, 'operator-approval');

  await page.getByRole('link', {name: 'DR-1012'}).click();
  await getCard(page, 'Add \\$').evaluate(row => row.scrollIntoView());
  await captureScene(page, 'operator-load-actions');

  await clickButton(page, 'Ask operator');
  await page.getByRole('radio', {name: 'Billing'}).click();
  await captureScene(page, 'operator-ask');
});

test('an approval that belongs to someone else', async ({openApp}) => {
  const page = await openApp(getDemoLogin('billing'));
  await openDetentionThread(page);
  await expect(getMessageRow(page, 'Waiting for Maria')).toBeVisible();
  await captureScene(page, 'operator-waiting');
});

test('a running action', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));
  await rewriteListItems<Message>(page, '/replies', ({operatorActions}) => ({
    operatorActions: operatorActions.map(action => ({
      ...action,
      decision: 'approved',
      isRunning: true,
    })),
  }));
  await openDetentionThread(page);
  await expect(getMessageRow(page, 'Running')).toBeVisible();
  await captureScene(page, 'operator-running');
});

test('introduction, report and choices', async ({openApp}) => {
  const page = await openApp(getDemoLogin('admin'));

  await openConversationsTab(page);
  await clickButton(page, 'Message the Collections operator');
  await expect(page.getByRole('button', {name: 'Show the aging report'})).toBeVisible();
  await captureScene(page, 'operator-introduction');

  await clickButton(page, 'Which invoices are overdue?');
  await expect(getMessageRow(page, 'Done')).toBeVisible();
  await captureScene(page, 'operator-report');

  await sendText(page, 'What does Northgate owe?');
  await expect(page.getByRole('button', {name: 'Northgate Apparel', exact: true})).toBeVisible();
  await captureScene(page, 'operator-choices');
});

test('rejected, failed and offline cards', async ({org, connectUser, openApp}) => {
  const load = await org.createLoad({status: 'delivered', driverId: org.driver.id});
  const driver = await connectUser(org.driver);
  const channel = await createLoadChannel(driver, load.id);
  const page = await openApp(org.billing);

  await page.getByLabel('Ask the command assistant').fill('Add a $75 lumper charge to DR-1001');
  await clickButton(page, 'Send request');
  await clickButton(page, 'Reject');
  await sendText(page, 'Send the invoice for DR-1001');
  await expect(getMessageRow(page, 'Failed')).toBeVisible();
  await captureScene(page, 'operator-failed');

  const pod = await uploadFile(driver, await buildPdf('POD DR-1001.pdf'));
  await driver.sendMessage(channel.id, '', {fileIds: [pod.id]});
  await clickButton(page, 'Try again');
  await expect(page.getByText('Needs your approval')).toBeVisible();
  await disconnectNetwork(page);
  await captureScene(page, 'operator-invoice-offline');
});

test('a withdrawn card', async ({org, openApp}) => {
  const request = 'Add a $75 lumper charge to 1001';
  await org.createLoad();
  const page = await openApp(org.billing);
  await page.getByLabel('Ask the command assistant').fill(request);
  await clickButton(page, 'Send request');
  await expect(page.getByText('Needs your approval')).toBeVisible();

  await chooseMessageOption(page, request, 'Delete');
  await clickButton(page, 'Delete message');
  await expect(getMessageRow(page, 'Withdrawn')).toBeVisible();
  await captureScene(page, 'operator-withdrawn');
});

test('working, overdue and answered requests', async ({org, connectUser, openApp}) => {
  const load = await org.createLoad({dispatcherId: org.dispatcher.id});
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await createLoadChannel(dispatcher, load.id);
  for (const body of [
    '@Command where is this load?',
    '@Billing add a $75 lumper charge',
    '@Payables calculate per diem',
    '@Billing invoice status',
  ]) {
    const {id} = await dispatcher.sendMessage(channel.id, body);
    await dispatcher.waitForEvent('operator:reply', ({parentId}) => parentId === id);
  }
  const page = await openApp(org.dispatcher);
  // An answer takes under a second, so the response is rewritten to the state before it.
  const requestAgesMs = [0, 90_000];
  await rewriteListItems<Message>(page, '/messages', ({mentionIds}, index) =>
    index < requestAgesMs.length
      ? {
          pendingOperatorIds: mentionIds,
          replyCount: 0,
          createdAt: new Date(Date.now() - requestAgesMs[index]).toISOString(),
        }
      : {},
  );

  await openConversation(page, 'DR-1001');
  await expect(page.getByText('Billing is working on it')).toBeVisible();
  await captureScene(page, 'operator-working');
});
