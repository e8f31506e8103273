import {expect, type Page} from '@playwright/test';

import {readStackUrls} from './stackUrls';
import type {Credentials} from './UserClient';

export async function submitSignInForm(page: Page, {email, password}: Credentials): Promise<void> {
  await page.getByLabel('Work email', {exact: true}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await submitSignInForm(page, credentials);
  await expect(page.getByLabel('Work email', {exact: true})).toBeHidden();
}

/** Disconnects the page from the server. `page.reload()` then simulates an offline cold start. */
export async function disconnectNetwork(page: Page): Promise<void> {
  // A phone has the app installed, so the preview's own files stay available.
  await page.route(`${readStackUrls().preview}/**`, async route =>
    route.fulfill({response: await route.fetch()}),
  );
  // Chromium treats a fulfilled document as public, so it needs this to call the local API again.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().setOffline(true);
}

export async function reconnectNetwork(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.unroute(`${readStackUrls().preview}/**`);
}
