import type {Page} from '@playwright/test';

import {openAlerts} from '../support/alertActions';
import {signIn} from '../support/appActions';
import {LARGE_PHONE, SMALL_PHONE} from '../support/captureScene';
import {clickButton, openConversationsTab} from '../support/conversationActions';
import {getCard, openLoadsTab} from '../support/fileActions';
import {getMessageRow, openConversation} from '../support/messagingActions';
import {captureScene, getDemoLogin, test} from '../support/sceneFixtures';
import {getResult, searchText} from '../support/searchActions';

const SIZES = [
  {prefix: 'large-text', fontScale: 2, viewport: SMALL_PHONE},
  {prefix: 'large-phone', fontScale: 1, viewport: LARGE_PHONE},
];

async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(value => sessionStorage.setItem('fontScale', value), String(fontScale));
  await page.reload();
}

for (const {prefix, fontScale, viewport} of SIZES) {
  const captureSize = (page: Page, name: string) =>
    captureScene(page, `${prefix}-${name}`, viewport);

  test(`${prefix}: a dispatcher’s tabs`, async ({openApp}) => {
    const page = await openApp(getDemoLogin('dispatcher'));
    await setFontScale(page, fontScale);
    await page.getByText('Unread', {exact: true}).waitFor();
    await captureSize(page, 'home');

    await openAlerts(page);
    await page.getByText('New', {exact: true}).waitFor();
    await captureSize(page, 'alerts');

    await clickButton(page, 'Back');
    await openConversationsTab(page);
    await captureSize(page, 'conversations');

    await searchText(page, '4471');
    await getResult(page, 'frozen shrimp').waitFor();
    await captureSize(page, 'search');

    await openLoadsTab(page, 'Needs attention');
    await captureSize(page, 'loads');

    await getCard(page, 'DR-1001').click();
    await getCard(page, 'BOL-4471.pdf').waitFor();
    await captureSize(page, 'load-detail');

    await getCard(page, 'BOL-4471.pdf').scrollIntoViewIfNeeded();
    await captureSize(page, 'load-files');

    await getCard(page, 'Load channel').click();
    await page.getByRole('button', {name: 'I’m on it'}).waitFor();
    await captureSize(page, 'load-channel');
  });

  test(`${prefix}: an approval`, async ({openApp}) => {
    const page = await openApp(getDemoLogin('dispatcher'));
    await setFontScale(page, fontScale);
    await openConversation(page, 'DR-1012');
    await getMessageRow(page, 'add detention').getByRole('button').click();
    await page.getByText('Needs your approval').waitFor();
    await captureSize(page, 'approval');

    await page.getByRole('link', {name: 'DR-1012'}).click();
    await clickButton(page, 'Ask operator');
    await page.getByRole('radio', {name: 'Collections'}).click();
    await page.getByLabel('Ask Collections').scrollIntoViewIfNeeded();
    await captureSize(page, 'ask-operator');
  });

  test(`${prefix}: a driver’s screens`, async ({openApp}) => {
    const page = await openApp();
    await setFontScale(page, fontScale);
    await page.getByLabel('Work email').waitFor();
    await captureSize(page, 'sign-in');

    await signIn(page, getDemoLogin('driver'));
    await page.getByText('Your loads').waitFor();
    await captureSize(page, 'home-driver');

    await clickButton(page, 'Settings');
    await captureSize(page, 'settings');

    await clickButton(page, 'Back');
    await openConversation(page, 'DR-1012');
    await page.getByTestId('thumbnail').waitFor();
    await captureSize(page, 'photo-message');

    await clickButton(page, 'Attach');
    await captureSize(page, 'attach');
  });
}
