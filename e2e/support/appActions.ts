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

export async function waitForOfflineBanner(page: Page): Promise<void> {
  await expect(page.getByRole('status').filter({hasText: 'You’re offline'})).toBeVisible();
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
  await expect(page.getByLabel('Work email')).toBeVisible();
}

export async function waitForStoredText(page: Page, sliceKey: string, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(key => sessionStorage.getItem(key) ?? '', `persist:${sliceKey}`))
    .toContain(text);
}
