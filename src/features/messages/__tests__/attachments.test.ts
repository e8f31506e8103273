import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildLoad, buildPage} from '@dev/testing/builders';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {pressButton, pressControl} from '@dev/testing/pressControl';

import {flushListLayout, renderConversation} from './renderConversation';

async function attachDocument({filePicker}, name) {
  const file = {uri: 'file:///tmp/1', name, mime: 'application/pdf', sizeBytes: 10};
  filePicker.result = {status: 'picked', files: [file]};
  await pressButton('Attach');
  await pressButton(/Choose a document/);
  await screen.findByRole('button', {name: `Remove ${name}`});
}

test.each([
  ['invoice.pdf', 'public', 1],
  ['invoice.pdf', 'private', 0],
  ['pod.pdf', 'public', 0],
])('%s in a %s channel shows %d audience notices', async (name, visibility, expectedCount) => {
  const {services} = await renderConversation(createFakeChannel({visibility}));

  await attachDocument(services, name);

  expect(screen.queryAllByText(/^Everyone at Baymark Drayage/)).toHaveLength(expectedCount);
});

test('a file is uploaded with the chosen kind', async () => {
  const {services} = await renderConversation(createFakeChannel());
  await attachDocument(services, 'scan.pdf');
  await pressButton('Other');
  await pressControl('radio', /Bill of lading/);
  await screen.findByRole('button', {name: 'BOL'});

  await pressButton('Send');

  expect(services.fileStore.uploadRequests[0].fields.kind).toBe('bol');
});

test('a cancelled upload offers Retry', async () => {
  const {services} = await renderConversation(createFakeChannel());
  services.fileStore.handleUpload = () => new Promise(() => {});
  await attachDocument(services, 'pod.pdf');
  await pressButton('Send');
  await flushListLayout();

  await pressButton('Cancel upload');

  expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('a blocked photo permission leads to Settings', async () => {
  const {services} = await renderConversation(createFakeChannel());
  services.permissions.statuses.photos = 'blocked';
  await pressButton('Attach');
  await pressButton('Choose photos');

  await pressButton(/Open Settings/);

  await waitFor(() => expect(services.permissions.openSettingsCount).toBe(1));
});

test('the container number of an old load is resolved by the server', async () => {
  const channel = createFakeChannel();
  channel.addMessage({body: 'POD for msku 123456 5?'});
  channel.transport.setHandler('GET /loads', ({params}) =>
    buildPage(params.text ? [buildLoad()] : []),
  );
  const {navigation} = await renderConversation(channel);

  fireEvent.press(screen.getByRole('link', {name: 'msku 123456 5'}));

  await waitFor(() => expect(navigation.getCurrentRoute().params).toEqual({loadId: 'L1001'}));
});
