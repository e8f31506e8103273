import {randomUUID} from 'node:crypto';

import type {Page} from '@playwright/test';

import {
  disconnectNetwork,
  reconnectNetwork,
  signOut,
  submitSignInForm,
  waitForOfflineBanner,
} from './support/appActions';
import {expect, test} from './support/fixtures';
import {readStackUrls} from './support/stackUrls';
import type {Credentials} from './support/UserClient';

const INACTIVE_MESSAGE = 'Your carrier account is not active';

function getConversationsTab(page: Page) {
  return page.getByRole('tab', {name: 'Conversations'});
}

async function openSsoPopup(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', {name: 'Sign in with SSO'}).click();
  return popup;
}

async function submitSsoForm(page: Page, {email, password}: Credentials): Promise<void> {
  const popup = await openSsoPopup(page);
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill(password);
  await popup.getByRole('button', {name: 'Sign in'}).click();
}

test('acceptance check 1: an inactive account sees the inactive message and no tabs', async ({
  org,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpStatus(403);
  const inactiveUser = await org.createUser({active: false});
  const page = await openApp();

  await submitSignInForm(page, inactiveUser);

  await expect(page.getByText(INACTIVE_MESSAGE)).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('password sign-in ignores the case and surrounding spaces of the email', async ({
  org,
  openApp,
}) => {
  const page = await openApp();

  await submitSignInForm(page, {...org.driver, email: ` ${org.driver.email.toUpperCase()} `});

  await expect(getConversationsTab(page)).toBeVisible();
});

test('a wrong password is explained', async ({org, openApp, consoleMonitor}) => {
  consoleMonitor.allowHttpStatus(401);
  const page = await openApp();

  await submitSignInForm(page, {...org.driver, password: randomUUID()});

  await expect(page.getByRole('alert')).toContainText('email and password don’t match');
});

test('the session survives an offline restart', async ({org, openApp}) => {
  const page = await openApp(org.driver);
  await expect(getConversationsTab(page)).toBeVisible();
  await disconnectNetwork(page);

  await page.reload();

  await expect(getConversationsTab(page)).toBeVisible();
});

test('SSO signs the user in', async ({org, openApp}) => {
  const page = await openApp();

  await submitSsoForm(page, org.billing);

  await page.getByRole('button', {name: 'Settings'}).click();
  await expect(page.getByText(org.billing.displayName)).toBeVisible();
});

test('SSO refuses an inactive account', async ({org, openApp}) => {
  const inactiveUser = await org.createUser({active: false});
  const page = await openApp();

  await submitSsoForm(page, inactiveUser);

  await expect(page.getByText(INACTIVE_MESSAGE)).toBeVisible();
});

test('cancelling SSO returns to the form without an error', async ({openApp}) => {
  const page = await openApp();
  const popup = await openSsoPopup(page);

  await popup.getByRole('button', {name: 'Cancel'}).click();

  await expect(page.getByRole('button', {name: 'Sign in with SSO'})).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('deactivation signs the user out', async ({org, openApp, consoleMonitor}) => {
  consoleMonitor.allowHttpStatus(401);
  const page = await openApp(org.driver);

  await org.updateUser(org.driver.id, {active: false});

  await expect(page.getByText('You were signed out')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('an offline sign-out revokes the token on reconnection', async ({
  org,
  openApp,
  request,
  consoleMonitor,
}) => {
  // A revocation retry can overlap the request that succeeds.
  consoleMonitor.allowHttpStatus(401);
  const page = await openApp(org.driver);
  await page.getByRole('tab', {name: 'Conversations'}).click();
  await disconnectNetwork(page);
  await waitForOfflineBanner(page);
  await signOut(page);
  const logoutResponse = page.waitForResponse('**/auth/logout');

  await reconnectNetwork(page);

  const {authorization} = (await logoutResponse).request().headers();
  const response = await request.get(`${readStackUrls().api}/users`, {headers: {authorization}});
  expect(response.status()).toBe(401);
});
