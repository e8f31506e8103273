import type {Message} from '@core/api/generated';

import {openAlerts, sendCustomerReply} from '../support/alertActions';
import {rewriteListItems} from '../support/apiRoutes';
import {disconnectNetwork} from '../support/appActions';
import {clickButton} from '../support/conversationActions';
import {
  chooseMessageOption,
  getMessageRow,
  openConversation,
  openMessageMenu,
} from '../support/messagingActions';
import {captureScene, expect, getDemoLogin, test} from '../support/sceneFixtures';

test('dispatcher home, alerts and switches', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));
  await expect(page.getByText('Unread', {exact: true})).toBeVisible();
  await captureScene(page, 'home');

  await openAlerts(page);
  await expect(page.getByText('New', {exact: true})).toBeVisible();
  await captureScene(page, 'alerts');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.evaluate(() => sessionStorage.setItem('permission:notifications', 'blocked'));
  await page.getByRole('button', {name: 'Settings', exact: true}).click();
  await expect(page.getByRole('switch', {name: 'Mentions'})).toBeVisible();
  await captureScene(page, 'settings-notifications-off');
});

test('driver home', async ({openApp}) => {
  const page = await openApp(getDemoLogin('driver'));
  await expect(page.getByText('Your loads')).toBeVisible();
  await captureScene(page, 'home-driver');
});

test('all clear', async ({org, openApp}) => {
  const page = await openApp(org.dispatcher);
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScene(page, 'home-all-clear');

  await page.evaluate(() => sessionStorage.setItem('permission:notifications', 'prompt'));
  await openAlerts(page);
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScene(page, 'alerts-empty');
});

test('new replies', async ({org, connectUser, openApp}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const driver = await connectUser(org.driver);
  const channel = await dispatcher.createChannel({memberIds: [org.driver.id]});
  const directMessage = await dispatcher.createDm([org.driver.id]);
  const request = await driver.sendMessage(directMessage.id, 'Can I start late on Friday?');
  await dispatcher.sendMessage(directMessage.id, 'Yes, 9 works.', {parentId: request.id});
  const question = await driver.sendMessage(channel.id, 'Where do I drop?');
  for (const body of ['Checking', 'Door 12. Use the back gate, the front one is closed today.']) {
    await dispatcher.sendMessage(channel.id, body, {parentId: question.id});
  }
  await dispatcher.sendMessage(channel.id, 'Two-hour line at the north gate');
  const page = await openApp(org.driver);
  await expect(page.getByRole('button', {name: /replied in dispatch, 2 unread/})).toBeVisible();
  await captureScene(page, 'home-new-replies');

  await openConversation(page, 'dispatch');
  await expect(page.getByRole('button', {name: /^2 replies · 2 new/})).toBeVisible();
  await captureScene(page, 'conversation-new-replies');
});

test('escalating in a private channel of one', async ({org, connectUser, openApp}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await dispatcher.createChannel({
    visibility: 'private',
    memberIds: [org.driver.id],
  });
  await dispatcher.sendMessage(channel.id, 'Check the chassis');
  await dispatcher.sendMessage(channel.id, 'Call the terminal');
  const page = await openApp(org.dispatcher);
  await openConversation(page, 'dispatch');
  await chooseMessageOption(page, 'Call the terminal', 'Escalate');
  await dispatcher.http.delete(`/conversations/${channel.id}/members/${org.driver.id}`);
  await clickButton(page, 'Send escalation');
  await expect(page.getByText(/No one else can see this conversation/)).toBeVisible();
  await captureScene(page, 'escalation-refused');

  await openMessageMenu(page, 'Check the chassis');
  await expect(page.getByRole('button', {name: 'Escalate', exact: true})).toBeHidden();
  await captureScene(page, 'message-menu-only-reader');
});

test('escalation', async ({org, connectUser, openApp}) => {
  const load = await org.createLoad({dispatcherId: org.dispatcher.id, driverId: org.driver.id});
  const dispatcher = await connectUser(org.dispatcher);
  const {id} = await dispatcher.fetchJson<{id: string}>('POST', `/loads/${load.id}/channel`);
  const page = await openApp(org.driver);
  await page.getByRole('button', {name: 'Send update'}).click();
  await dispatcher.sendMessage(id, 'Customs hold is still showing. Go to the trouble window.', {
    escalation: {assigneeId: org.driver.id},
  });

  await clickButton(page, 'I’m on it');
  await expect(getMessageRow(page, 'You’re on it')).toBeVisible();
  await captureScene(page, 'escalation-acknowledged');

  await clickButton(page, 'Resolve');
  await clickButton(page, 'Mark resolved');
  await expect(getMessageRow(page, 'Resolved by you')).toBeVisible();
  await captureScene(page, 'escalation-resolved');

  await page.getByRole('button', {name: 'Problem'}).click();
  await captureScene(page, 'escalate');

  await disconnectNetwork(page);
  await page.getByRole('button', {name: 'No chassis'}).click();
  await page.getByRole('button', {name: 'Send escalation'}).click();
  await expect(getMessageRow(page, 'No chassis')).toBeVisible();
  await captureScene(page, 'escalation-pending');
});

test('customer email', async ({org, openApp}) => {
  const body = 'Our accounts team can’t release payment without the signed copy. '.repeat(7);
  await sendCustomerReply(org, {body: `Hi Sofia,\n\n${body}\n\nDana`});
  const page = await openApp(org.customerService);
  await openConversation(page, 'Bluefin Foods');
  await expect(page.getByRole('button', {name: 'Answer by email'})).toBeVisible();
  await captureScene(page, 'customer-reply');

  await page.getByRole('button', {name: 'Read the whole email'}).click();
  await captureScene(page, 'customer-email');

  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Answer by email'}).click();
  await page.getByRole('textbox', {name: 'Your answer'}).fill('Hi Dana, it’s on its way now.');
  await captureScene(page, 'email-answer');

  await page.getByRole('button', {name: 'Send email'}).click();
  await expect(page.getByText('Emailed to the customer')).toBeVisible();
  await captureScene(page, 'email-answer-sent');

  const failurePage = await openApp(org.customerService);
  await rewriteListItems<Message>(failurePage, '/replies', ({email}) => ({
    email: email && {...email, state: 'failed'},
  }));
  await openConversation(failurePage, 'Bluefin Foods');
  await failurePage.getByRole('button', {name: /^1 reply/}).click();
  await expect(failurePage.getByText('Email not sent')).toBeVisible();
  await captureScene(failurePage, 'email-answer-failed');
});
