import {writeFile} from 'node:fs/promises';

import type {LoadDetail} from '@core/api/generated';

import {disconnectNetwork, reconnectNetwork} from './support/appActions';
import {clickButton} from './support/conversationActions';
import {
  buildPdf,
  buildPortraitPhoto,
  chooseFiles,
  createLoadChannel,
  getCard,
  openLoad,
  uploadFile,
} from './support/fileActions';
import {expect, test} from './support/fixtures';

const BYTES_PER_MB = 1024 * 1024;

test.beforeEach(({org}) => org.createLoad());

test('acceptance check 5: a 2 MB POD sent in a load channel is listed on the load', async ({
  org,
  openApp,
}) => {
  const page = await openApp(org.driver);
  await openLoad(page, 'DR-1001');
  await getCard(page, 'Load channel').click();

  await clickButton(page, 'Attach');
  await chooseFiles(
    page,
    'Choose a document',
    await buildPdf('POD.pdf', ['Signed'], 2 * BYTES_PER_MB),
  );
  await expect(getCard(page, 'Remove POD.pdf')).toBeVisible();
  await clickButton(page, 'Send');
  await expect(getCard(page, 'POD.pdf')).toContainText('on DR-1001');
  await clickButton(page, 'Back');

  await expect(getCard(page, 'POD.pdf')).toContainText('Luis Ortega');
  await expect(page.getByText('No POD')).toBeHidden();
});

test('acceptance check 6: a 30 MB file is refused with its size, and nothing uploads', async ({
  org,
  openApp,
}) => {
  const filePath = test.info().outputPath('scan.pdf');
  await writeFile(filePath, Buffer.alloc(30 * BYTES_PER_MB));
  const page = await openApp(org.driver);
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await openLoad(page, 'DR-1001');
  await getCard(page, 'Load channel').click();

  await clickButton(page, 'Attach');
  await chooseFiles(page, 'Choose a document', filePath);

  await expect(page.getByText('That file is 30 MB. The limit is 25 MB.')).toBeVisible();
  await clickButton(page, 'OK');
  await expect(page.getByText('scan.pdf')).toBeHidden();
  expect(requestedUrls.filter(url => url.endsWith('/files'))).toEqual([]);
});

test('a private file appears on its load for members only, until it is shared', async ({
  org,
  connectUser,
  openApp,
}) => {
  const billing = await connectUser(org.billing);
  const channel = await billing.createChannel({name: 'accounting', visibility: 'private'});
  const file = await uploadFile(billing, await buildPdf('Invoice-88.pdf'));
  await billing.sendMessage(channel.id, '', {loadId: 'L1', fileIds: [file.id]});
  const memberPage = await openApp(org.billing);
  const nonMemberPage = await openApp(org.driver);
  await openLoad(memberPage, 'DR-1001');
  await openLoad(nonMemberPage, 'DR-1001');
  await expect(getCard(memberPage, file.name)).toContainText('Private');
  await expect(nonMemberPage.getByText('No files yet')).toBeVisible();

  await getCard(memberPage, file.name).click();
  await clickButton(memberPage, 'Share to load channel');
  await clickButton(memberPage, 'Share');

  await expect(getCard(nonMemberPage, file.name)).toBeVisible();
  await expect(getCard(memberPage, 'Share to load channel')).toBeHidden();
});

test('a POD added offline to a load with no channel survives a restart and reaches the load', async ({
  org,
  connectUser,
  openApp,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const fetchLoad = () => dispatcher.fetchJson<LoadDetail>('GET', '/loads/L1');
  const page = await openApp(org.driver);
  await openLoad(page, 'DR-1001');
  await disconnectNetwork(page);

  await clickButton(page, 'Add');
  await chooseFiles(page, 'Take a photo', await buildPortraitPhoto('IMG_0412.jpg'));
  await page.getByRole('radio', {name: 'Proof of delivery'}).click();
  await expect(page.getByText('Waiting for signal')).toBeVisible();
  await page.reload();
  await openLoad(page, 'DR-1001');
  await expect(page.getByText('Waiting for signal')).toBeVisible();
  expect((await fetchLoad()).channelId).toBeNull();
  await reconnectNetwork(page);

  await expect(getCard(page, 'IMG_0412.jpg')).toBeVisible();
  expect((await fetchLoad()).files).toMatchObject([{kind: 'pod', width: 1936, height: 2581}]);
});

test('a denied camera permission is explained, and the document picker stays available', async ({
  org,
  openApp,
}) => {
  const page = await openApp(org.driver);
  await page.evaluate(() => sessionStorage.setItem('permission:camera', 'denied'));
  await openLoad(page, 'DR-1001');

  await clickButton(page, 'Add');
  await clickButton(page, 'Take a photo');

  await expect(page.getByRole('heading', {name: 'Camera access is off'})).toBeVisible();
  await expect(getCard(page, 'Open Settings')).toBeVisible();
  await chooseFiles(page, 'Choose a document', await buildPdf('BOL-4471.pdf'));
  await expect(getCard(page, 'BOL-4471.pdf')).toBeVisible();
});

test('an opened PDF stays readable after an offline restart', async ({
  org,
  connectUser,
  openApp,
}) => {
  const dispatcher = await connectUser(org.dispatcher);
  const channel = await createLoadChannel(dispatcher, 'L1');
  const file = await uploadFile(
    dispatcher,
    await buildPdf('Peña 提单 4471.pdf', ['First', 'Second']),
  );
  await dispatcher.sendMessage(channel.id, '', {fileIds: [file.id]});
  const page = await openApp(org.driver);
  await openLoad(page, 'DR-1001');
  await getCard(page, 'Peña 提单 4471.pdf').click();
  await expect(page.getByText('Page 1 of 2')).toBeVisible();

  await disconnectNetwork(page);
  await page.reload();
  await openLoad(page, 'DR-1001');
  await getCard(page, file.name).click();

  await expect(page.getByText('Page 1 of 2')).toBeVisible();
});
