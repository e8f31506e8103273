import {randomUUID} from 'node:crypto';

import {disableRequestTimeout, holdRequests} from '../support/apiRoutes';
import {disconnectNetwork, reconnectNetwork, submitSignInForm} from '../support/appActions';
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

test('signed out, then a slow and an unreachable server', async ({
  org,
  openApp,
  consoleMonitor,
}) => {
  consoleMonitor.allowHttpStatus(401);
  const page = await openApp(org.driver);
  await org.updateUser(org.driver.id, {active: false});
  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureScene(page, 'sign-in-signed-out');

  await disconnectNetwork(page);
  await submitSignInForm(page, org.dispatcher);
  await expect(page.getByText('Can’t reach Outgate')).toBeVisible();
  await captureScene(page, 'sign-in-unreachable');

  await reconnectNetwork(page);
  await holdRequests(page, '/auth/login');
  await submitSignInForm(page, org.dispatcher);
  await page.getByText('taking too long').waitFor();
  await captureScene(page, 'sign-in-slow');

  await disableRequestTimeout(page);
  await submitSignInForm(page, org.dispatcher);
  await captureScene(page, 'sign-in-busy');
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

test('unwritable storage', async ({org, openApp}) => {
  const page = await openApp(org.driver);
  await page.addInitScript(() => {
    const {setItem} = Storage.prototype;
    Storage.prototype.setItem = (key, value) => {
      if (key.startsWith('persist:')) {
        throw new Error(`Simulated write failure for key=${key}`);
      }
      setItem.call(sessionStorage, key, value);
    };
  });
  await page.reload();
  await expect(page.getByText('Can’t save on this phone')).toBeVisible();
  await captureScene(page, 'storage-write-failure');
});
