import {disconnectNetwork} from '../support/appActions';
import {clickButton} from '../support/conversationActions';
import {openConversation} from '../support/messagingActions';
import {captureScene, expect, getDemoLogin, test} from '../support/sceneFixtures';
import {
  getResult,
  getSearchBox,
  searchText,
  selectTab,
  waitForFileMatches,
} from '../support/searchActions';

test('search results of each type', async ({openApp, connectUser}) => {
  await waitForFileMatches(await connectUser(getDemoLogin('dispatcher')), '4471', 3);
  const page = await openApp(getDemoLogin('dispatcher'));

  await searchText(page, '4471');
  await expect(getResult(page, 'frozen shrimp')).toBeVisible();
  await captureScene(page, 'search-messages');

  await selectTab(page, 'Files');
  await expect(getResult(page, 'BOL-4471.pdf')).toBeVisible();
  await captureScene(page, 'search-files');

  await selectTab(page, 'Loads');
  await expect(getResult(page, 'DR-1023')).toBeVisible();
  await captureScene(page, 'search-loads');

  await selectTab(page, 'Operator actions');
  await expect(page.getByText('No operator actions found')).toBeVisible();
  await captureScene(page, 'search-no-results');

  await getSearchBox(page).fill('detention');
  await expect(getResult(page, 'Billing in DR-1012')).toBeVisible();
  await captureScene(page, 'search-actions');

  await page.getByRole('button', {name: /Status/}).click();
  await expect(page.getByText('Failed, rejected or withdrawn')).toBeVisible();
  await captureScene(page, 'search-action-statuses');
});

test('search start, suggestions, filters and notices', async ({openApp, consoleMonitor}) => {
  consoleMonitor.allowHttpStatus(422);
  const page = await openApp(getDemoLogin('dispatcher'));

  await searchText(page, 'chasis');
  await getSearchBox(page).press('Enter');
  await expect(page.getByText('No exact matches.')).toBeVisible();
  await captureScene(page, 'search-typo');

  await getSearchBox(page).fill('bill');
  await getSearchBox(page).press('Enter');
  await expect(page.getByText('Channels and people')).toBeVisible();
  await captureScene(page, 'search-channels-and-people');

  await getSearchBox(page).fill('on:someday');
  await expect(page.getByText('The on: filter needs a date')).toBeVisible();
  await captureScene(page, 'search-invalid-filter');

  await clickButton(page, 'Clear search');
  await captureScene(page, 'search-start');

  await page.getByRole('button', {name: /^from:/}).click();
  await captureScene(page, 'search-suggestions');

  await clickButton(page, 'Add filter From Maria Chen');
  await clickButton(page, 'Date');
  await expect(page.getByRole('radio', {name: 'Past 7 days'})).toBeInViewport();
  await captureScene(page, 'search-date-picker');

  await page.getByRole('radio', {name: 'Past 7 days'}).click();
  await expect(page.getByRole('button', {name: 'Remove filter Past 7 days'})).toBeVisible();
  await captureScene(page, 'search-filters');
});

test('search within a conversation, offline', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));
  await openConversation(page, 'dispatch');
  await expect(page.getByTestId('message-row').first()).toBeVisible();
  await disconnectNetwork(page);

  await clickButton(page, 'Members');
  await clickButton(page, 'Search this conversation');
  await getSearchBox(page).fill('chass');
  await expect(page.getByTestId('search-highlight').first()).toBeVisible();
  await captureScene(page, 'search-offline');
});
