import {randomUUID} from 'node:crypto';

import {submitSignInForm} from '../support/appActions';
import {captureScene, expect, test} from '../support/sceneFixtures';

test('sign-in', async ({org, openApp, consoleMonitor}) => {
  consoleMonitor.allowHttpStatus(401);
  consoleMonitor.allowHttpStatus(403);
  const page = await openApp();
  await expect(page.getByLabel('Work email')).toBeVisible();
  await captureScene(page, 'sign-in');

  await page.getByRole('button', {name: 'Sign in', exact: true}).click();
  await captureScene(page, 'sign-in-field-errors');

  await submitSignInForm(page, {...org.driver, password: randomUUID()});
  await expect(page.getByText('don’t match')).toBeVisible();
  await captureScene(page, 'sign-in-wrong-password');

  await submitSignInForm(page, await org.createUser({active: false}));
  await expect(page.getByText('is not active')).toBeVisible();
  await captureScene(page, 'sign-in-inactive');
});

test('settings', async ({org, openApp}) => {
  const page = await openApp(org.dispatcher);
  await page.getByRole('button', {name: 'Settings'}).click();
  await captureScene(page, 'settings');

  await page.getByRole('button', {name: 'Sign out'}).click();
  await captureScene(page, 'settings-sign-out');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await page.getByRole('button', {name: 'Appearance'}).click();
  await expect(page.getByRole('radio', {name: 'Dark'})).toBeInViewport();
  await captureScene(page, 'settings-appearance');
});

test('profile with a long name', async ({org, openApp}) => {
  const displayName = 'Maria Guadalupe Fernández de la Concepción Villanueva-Ortega';
  const page = await openApp(await org.createUser({displayName, role: 'customer_service'}));
  await page.getByRole('button', {name: 'Settings'}).click();
  await page.getByRole('button', {name: displayName}).click();
  await captureScene(page, 'profile');
});

test('unreadable storage', async ({openApp}) => {
  const page = await openApp();
  await page.addInitScript(() => {
    Storage.prototype.getItem = key => {
      if (key === 'persist:outbox') {
        throw new Error(`Simulated read failure for key=${key}`);
      }
      return null;
    };
  });
  await page.reload();
  await expect(page.getByText('Can’t open your saved data')).toBeVisible();
  await captureScene(page, 'storage-failure');
});
