import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildFile, buildLoad, buildMessage} from '@dev/testing/builders';
import {pressButton, pressControl} from '@dev/testing/pressControl';
import {renderScreen} from '@dev/testing/renderWithProviders';

import {createLoadServer} from './createLoadServer';

function renderViewer(fields = {}, params = {}) {
  const transport = createLoadServer([buildLoad()]);
  transport.setHandler('GET /files/file-1', () => buildFile(fields));
  return renderScreen('FileViewer', {fileId: 'file-1', ...params}, {transport});
}

async function reportPdfError(reason) {
  fireEvent(await screen.findByTestId('pdf-viewer'), 'error', reason);
}

test('a PDF opens at the requested page', async () => {
  await renderViewer({}, {pageNumber: 3});

  expect(await screen.findByTestId('pdf-viewer')).toHaveProp('initialPage', 3);
});

test('a protected PDF is opened with the typed password', async () => {
  await renderViewer();
  await reportPdfError('password_protected');

  fireEvent.changeText(screen.getByLabelText('PDF password'), 'typed');
  await pressButton('Open PDF');

  expect(screen.getByTestId('pdf-viewer')).toHaveProp('password', 'typed');
});

test('a wrong PDF password is reported', async () => {
  await renderViewer();
  await reportPdfError('password_protected');
  await pressButton('Open PDF');

  await reportPdfError('password_protected');

  expect(screen.getByText(/That password didn’t open it/)).toBeOnTheScreen();
});

test('a damaged PDF is reported', async () => {
  await renderViewer();

  await reportPdfError('unreadable');

  expect(screen.getByText('This file can’t be shown')).toBeOnTheScreen();
});

test('a HEIC photo is shown once its JPEG preview is ready', async () => {
  const heic = {mime: 'image/heic', viewMime: 'image/jpeg'};
  const {transport} = await renderViewer({...heic, viewUrl: null, previewState: 'pending'});
  await screen.findByText('Preparing the photo…');

  transport.setHandler('GET /files/file-1', () => buildFile(heic));

  const image = await screen.findByTestId('zoomable-image', {}, {timeout: 10_000});
  expect(image).toHaveProp('source', {uri: 'file:///downloads/file-1.jpg'});
});

test('a file that is not downloaded opens when the connection returns', async () => {
  const transport = createLoadServer([]);
  const {services} = await renderScreen('FileViewer', {fileId: 'file-1'}, {transport});
  await act(async () => transport.setSocketReachable(false));
  await screen.findByText(/isn’t on your phone yet/);
  transport.setHandler('GET /files/file-1', () => buildFile());

  await act(async () => transport.setSocketReachable(true));

  expect(await screen.findByTestId('pdf-viewer')).toBeOnTheScreen();
  expect(services.fileStore.downloadUris.size).toBe(1);
});

test('an open file closes when its message is deleted', async () => {
  const {transport} = await renderViewer();
  await screen.findByTestId('pdf-viewer');

  await act(async () => transport.emitServerEvent('message:update', buildMessage({deleted: true})));

  expect(screen.getByText('This file is no longer available')).toBeOnTheScreen();
});

test('a suggested load is linked on request', async () => {
  const {transport} = await renderViewer({suggestedLoadId: 'L1001'});
  await screen.findByText('This file names MSKU 123456 5.');

  await pressButton('Link to DR-1001');

  await waitFor(() =>
    expect(transport.listRequests('PUT /files/file-1/load')).toMatchObject([
      {body: {loadId: 'L1001'}},
    ]),
  );
});

test('a changed kind is shown in the header', async () => {
  const {transport} = await renderViewer();
  transport.setHandler('PUT /files/file-1/kind', ({body}) => {
    transport.setHandler('GET /files/file-1', () => buildFile(body));
    return buildFile(body);
  });
  await screen.findByTestId('pdf-viewer');

  await pressButton('File actions');
  await pressButton('Change kind');
  await pressControl('radio', 'Invoice');

  expect(await screen.findByText('Invoice · 2 KB')).toBeOnTheScreen();
});

test('Go to message opens a reply in its thread', async () => {
  const {navigation} = await renderViewer({parentId: 'parent'});
  await screen.findByTestId('pdf-viewer');

  await pressButton('File actions');
  await pressButton('Go to message');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Thread',
      params: {parentId: 'parent', messageId: 'message-1'},
    }),
  );
});
