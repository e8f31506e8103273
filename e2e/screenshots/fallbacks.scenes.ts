import type {Page} from '@playwright/test';

import {openAlerts} from '../support/alertActions';
import {disableRequestTimeout, holdRequests, rewriteListItems} from '../support/apiRoutes';
import {disconnectNetwork, signIn} from '../support/appActions';
import {clickButton, openConversationsTab} from '../support/conversationActions';
import {getCard, openLoad} from '../support/fileActions';
import {openConversation} from '../support/messagingActions';
import {captureScene, expect, getDemoLogin, test} from '../support/sceneFixtures';
import {searchText, selectTab} from '../support/searchActions';

interface FetchingScreen {
  name: string;
  pathSuffix: string;
  openScreen(page: Page): Promise<void>;
}

const FETCHING_SCREENS: FetchingScreen[] = [
  {name: 'home', pathSuffix: '/home', openScreen: page => selectTab(page, 'Home')},
  {name: 'conversations', pathSuffix: '/conversations', openScreen: openConversationsTab},
  {
    name: 'conversation',
    pathSuffix: '/messages',
    openScreen: page => openConversation(page, 'dispatch'),
  },
  {name: 'loads', pathSuffix: '/loads', openScreen: page => selectTab(page, 'Loads')},
  {name: 'search', pathSuffix: '/search', openScreen: page => searchText(page, 'chassis')},
  {name: 'alerts', pathSuffix: '/alerts', openScreen: openAlerts},
  {name: 'load-detail', pathSuffix: '/loads/L1001', openScreen: page => openLoad(page, 'DR-1001')},
  {name: 'conversation-files', pathSuffix: '/files', openScreen: openConversationFiles},
];

async function openConversationFiles(page: Page) {
  await openConversation(page, 'dispatch');
  await clickButton(page, 'Members');
  await clickButton(page, 'Files');
}

async function captureLoadingAndError(page: Page, name: string, failRequests: () => void) {
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScene(page, `${name}-loading`);

  failRequests();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScene(page, `${name}-error`);
}

for (const {name, pathSuffix, openScreen} of FETCHING_SCREENS) {
  test(`${name} while loading and after a failure`, async ({openApp, consoleMonitor}) => {
    consoleMonitor.allowHttpStatus(500);
    const page = await openApp();
    await disableRequestTimeout(page);
    const failRequests = await holdRequests(page, pathSuffix);
    await signIn(page, getDemoLogin('dispatcher'));
    await openScreen(page);
    await captureLoadingAndError(page, name, failRequests);
  });
}

test('browse-channels while loading and after a failure', async ({openApp, consoleMonitor}) => {
  consoleMonitor.allowHttpStatus(500);
  const page = await openApp();
  await disableRequestTimeout(page);
  await signIn(page, getDemoLogin('dispatcher'));
  await openConversationsTab(page);
  await clickButton(page, 'New conversation');
  // The conversation list uses the same path, so it must load first.
  const failRequests = await holdRequests(page, '/conversations');
  await page.getByRole('button', {name: 'Browse channels'}).click();
  await captureLoadingAndError(page, 'browse-channels', failRequests);
});

test('content that is not saved on the phone', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));
  await openLoad(page, 'DR-1001');
  await getCard(page, 'BOL-4471.pdf').waitFor();
  await disconnectNetwork(page);
  await getCard(page, 'BOL-4471.pdf').click();
  await expect(page.getByText('isn’t on your phone yet')).toBeVisible();
  await captureScene(page, 'file-offline');

  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await selectTab(page, 'Home');
  await captureScene(page, 'home-offline');
});

test('an org with no loads', async ({openApp}) => {
  const page = await openApp(getDemoLogin('empty org'));
  await selectTab(page, 'Loads');
  await expect(page.getByText('No current loads')).toBeVisible();
  await captureScene(page, 'loads-empty');
});

test('error boundary', async ({openApp, consoleMonitor}) => {
  consoleMonitor.allowMessage(/Cannot read properties of null/);
  const page = await openApp();
  await rewriteListItems(page, '/alerts', () => ({body: null}));
  await signIn(page, getDemoLogin('dispatcher'));
  await openAlerts(page);
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await captureScene(page, 'error-boundary');
});
