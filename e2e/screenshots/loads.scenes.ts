import {disconnectNetwork} from '../support/appActions';
import {clickButton} from '../support/conversationActions';
import {buildPdf, chooseFiles, getCard, openLoadsTab} from '../support/fileActions';
import {openConversation} from '../support/messagingActions';
import {captureScene, getDemoLogin, test} from '../support/sceneFixtures';

test('loads', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));
  await openLoadsTab(page, 'Needs attention');
  await captureScene(page, 'loads');

  await getCard(page, 'DR-1001').click();
  await getCard(page, 'BOL-4471.pdf').waitFor();
  await captureScene(page, 'load-detail');

  await getCard(page, 'BOL-4471.pdf').click();
  await page.locator('canvas').waitFor();
  await captureScene(page, 'pdf-viewer');

  await clickButton(page, 'Back');
  await disconnectNetwork(page);
  await clickButton(page, 'Add');
  await chooseFiles(page, 'Choose a document', await buildPdf('Signed POD.pdf'));
  await page.getByText('Waiting for signal').scrollIntoViewIfNeeded();
  await captureScene(page, 'load-detail-offline');
});

test('load channel', async ({openApp}) => {
  const page = await openApp(getDemoLogin('dispatcher'));
  await openConversation(page, 'DR-1001');
  await getCard(page, 'trouble-ticket.pdf').waitFor();
  await captureScene(page, 'load-channel');
});

test('attachments', async ({openApp}) => {
  const page = await openApp(getDemoLogin('billing'));
  await page.evaluate(() => sessionStorage.setItem('permission:camera', 'blocked'));
  await openConversation(page, 'DR-1001');
  await clickButton(page, 'Attach');
  await clickButton(page, 'Take a photo');
  await getCard(page, 'Open Settings').waitFor();
  await captureScene(page, 'camera-permission');

  await chooseFiles(page, 'Choose a document', [
    await buildPdf('Revised rate confirmation, Bluefin Foods.pdf'),
    await buildPdf('Customs release.pdf'),
  ]);
  await getCard(page, 'Remove Customs').waitFor();
  await captureScene(page, 'attachments');
});

test('photo', async ({openApp}) => {
  const page = await openApp(getDemoLogin('driver'));
  await openConversation(page, 'DR-1012');
  await page.getByTestId('thumbnail').locator('img').waitFor({state: 'attached'});
  await captureScene(page, 'photo-message');

  await getCard(page, 'POD DR-1012.jpg').click();
  await page.getByTestId('zoomable-image').waitFor();
  await captureScene(page, 'photo-viewer');

  await clickButton(page, 'Back');
  await clickButton(page, 'Members');
  await clickButton(page, 'Files');
  await getCard(page, 'POD DR-1012.jpg').waitFor();
  await captureScene(page, 'conversation-files');
});

test('load suggestion', async ({openApp}) => {
  const page = await openApp(getDemoLogin('driver'));
  await openConversation(page, 'Maria Chen');
  await getCard(page, 'Link to DR-1023').waitFor();
  await captureScene(page, 'load-suggestion');

  await clickButton(page, 'Link a load');
  await captureScene(page, 'load-picker');
});
