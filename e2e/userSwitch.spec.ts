import type {Page} from '@playwright/test';

import {
  disconnectNetwork,
  reconnectNetwork,
  signIn,
  signOut,
  waitForOfflineBanner,
  waitForStoredText,
} from './support/appActions';
import {clickButton, getConversationRow, openConversationsTab} from './support/conversationActions';
import {
  buildPdf,
  chooseFiles,
  createLoadChannel,
  getCard,
  openLoad,
  uploadFile,
} from './support/fileActions';
import {expect, test} from './support/fixtures';
import {getComposer, openConversation, sendText} from './support/messagingActions';
import {getSearchBox, searchText, selectTab} from './support/searchActions';

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(sessionStorage));
}

/** Counts the records in one of the IndexedDB databases of `dev/preview/services/fileStore.ts`. */
function countStoredFiles(page: Page, storeName: 'downloads' | 'saved-files'): Promise<number> {
  return page.evaluate(async name => {
    const openRequest = indexedDB.open(`${name}:${sessionStorage.getItem('tabId')}`);
    await new Promise(resolve => openRequest.addEventListener('success', resolve));
    const countRequest = openRequest.result.transaction('blobs').objectStore('blobs').count();
    await new Promise(resolve => countRequest.addEventListener('success', resolve));
    return countRequest.result;
  }, storeName);
}

// A revocation retry can overlap the request that succeeds.
test.beforeEach(({consoleMonitor}) => consoleMonitor.allowHttpStatus(401));

test('the next user inherits no message, draft or outbox item', async ({
  org,
  openApp,
  connectUser,
}) => {
  const admin = await connectUser(org.admin);
  const channel = await admin.createChannel({
    name: 'payroll',
    visibility: 'private',
    memberIds: [org.billing.id],
  });
  await admin.sendMessage(channel.id, 'payroll message');
  await admin.createChannel({name: 'yard', memberIds: [org.driver.id]});
  const page = await openApp(org.billing);
  await openConversation(page, 'payroll');
  await disconnectNetwork(page);
  await waitForOfflineBanner(page);
  await sendText(page, 'payroll outbox item');
  await getComposer(page).fill('payroll draft');
  await clickButton(page, 'Back');
  await waitForStoredText(page, 'drafts', 'payroll draft');

  await signOut(page);
  await reconnectNetwork(page);
  await signIn(page, org.driver);
  await openConversationsTab(page);

  await expect(getConversationRow(page, 'yard')).toBeVisible();
  await expect(page.getByText('payroll')).toHaveCount(0);
  await expect.poll(() => readStorage(page)).not.toContain('payroll');
  expect(admin.listEvents('message:new').map(({body}) => body)).toEqual(['payroll message']);
});

test('the next user inherits no search', async ({org, openApp}) => {
  const page = await openApp(org.billing);
  await searchText(page, 'payroll');
  await getSearchBox(page).press('Enter');
  await waitForStoredText(page, 'recentSearches', 'payroll');
  await selectTab(page, 'Home');

  await signOut(page);
  await signIn(page, org.driver);
  await selectTab(page, 'Search');

  await expect(getSearchBox(page)).toHaveValue('');
  await expect(page.getByText('payroll')).toHaveCount(0);
  await expect.poll(() => readStorage(page)).not.toContain('payroll');
});

test('the next user inherits no downloaded file', async ({org, openApp, connectUser}) => {
  await org.createLoad();
  const admin = await connectUser(org.admin);
  const channel = await createLoadChannel(admin, 'L1');
  const file = await uploadFile(admin, await buildPdf('BOL-4471.pdf'));
  await admin.sendMessage(channel.id, '', {fileIds: [file.id]});
  const page = await openApp(org.billing);
  await openLoad(page, 'DR-1001');
  await getCard(page, file.name).click();
  await expect(page.locator('canvas')).toBeVisible();
  expect(await countStoredFiles(page, 'downloads')).toBe(1);
  await page.reload();

  await signOut(page);
  await signIn(page, org.driver);

  expect(await countStoredFiles(page, 'downloads')).toBe(0);
});

test('after a 401, another user inherits no unsent file', async ({org, openApp}) => {
  await org.createLoad();
  const page = await openApp(org.driver);
  await openLoad(page, 'DR-1001');
  await disconnectNetwork(page);
  await clickButton(page, 'Add');
  await chooseFiles(page, 'Choose a document', await buildPdf('POD-4471.pdf'));
  await expect(page.getByText('Waiting for signal')).toBeVisible();
  await org.updateUser(org.driver.id, {active: false});
  await reconnectNetwork(page);
  await expect(page.getByText('You were signed out')).toBeVisible();
  expect(await countStoredFiles(page, 'saved-files')).toBe(1);

  await signIn(page, org.billing);

  await expect.poll(() => countStoredFiles(page, 'saved-files')).toBe(0);
  await expect.poll(() => readStorage(page)).not.toContain('POD-4471');
});
