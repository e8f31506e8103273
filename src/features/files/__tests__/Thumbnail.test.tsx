import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createFakeServices} from '@dev/fakes/createFakeServices';
import {buildFile} from '@dev/testing/builders';
import {createFakeTransport} from '@dev/testing/createFakeTransport';
import {renderWithProviders} from '@dev/testing/renderWithProviders';
import {signedOut} from '@features/auth';

import {Thumbnail} from '../components/Thumbnail';
import {openFile} from '../services/downloads';

const THUMBNAIL = <Thumbnail file={buildFile()} />;
const DOWNLOAD_SOURCE = {uri: 'file:///downloads/file-1.thumbnail.jpg'};

function createServerOptions() {
  const services = createFakeServices();
  const transport = createFakeTransport();
  transport.setHandler('GET /files/thumbnail-access', () => ({
    urlTemplate: 'https://outgate.test/{fileId}',
    expiresInSeconds: 3600,
  }));
  return {services, transport, downloadFile: jest.spyOn(services.fileStore, 'downloadFile')};
}

function findThumbnail() {
  return screen.findByTestId('thumbnail', {includeHiddenElements: true});
}

async function emitLoadError() {
  const image = await findThumbnail();
  await act(async () => fireEvent(image, 'error'));
}

test('the image loader gets a download, so that its own caches hold no copy', async () => {
  await renderWithProviders(THUMBNAIL, createServerOptions());

  expect(await findThumbnail()).toHaveProp('source', DOWNLOAD_SOURCE);
});

test('a downloaded thumbnail shows after a restart without the server', async () => {
  const {services, persistor} = await renderWithProviders(THUMBNAIL, createServerOptions());
  await findThumbnail();
  await persistor.flush();
  screen.unmount();

  await renderWithProviders(THUMBNAIL, {services});

  expect(await findThumbnail()).toHaveProp('source', DOWNLOAD_SOURCE);
});

test('a list needs one URL template, and one download for each file', async () => {
  const options = createServerOptions();
  const thumbnails = ['file-1', 'file-1', 'file-2'].map((id, index) => (
    <Thumbnail key={index} file={buildFile({id})} />
  ));

  await renderWithProviders(<>{thumbnails}</>, options);

  await waitFor(() =>
    expect(screen.getAllByTestId('thumbnail', {includeHiddenElements: true})).toHaveLength(3),
  );
  expect(options.transport.listRequests('GET /files/thumbnail-access')).toHaveLength(1);
  expect(options.downloadFile.mock.calls.map(([{url}]) => url).sort()).toEqual([
    'https://outgate.test/file-1',
    'https://outgate.test/file-2',
  ]);
});

test('a failed download starts again on reconnect', async () => {
  const options = createServerOptions();
  options.downloadFile.mockResolvedValueOnce({status: 'failed'});
  await renderWithProviders(THUMBNAIL, options);
  await waitFor(() => expect(options.downloadFile).toHaveBeenCalled());

  act(() => options.transport.setSocketReachable(false));
  act(() => options.transport.setSocketReachable(true));

  expect(await findThumbnail()).toHaveProp('source', DOWNLOAD_SOURCE);
});

test('a thumbnail download retains every mounted thumbnail', async () => {
  const options = createServerOptions();
  options.services.fileStore.downloadUris.set('file-1.thumbnail.jpg', DOWNLOAD_SOURCE.uri);
  const thumbnails = ['file-1', 'file-2'].map(id => <Thumbnail key={id} file={buildFile({id})} />);

  await renderWithProviders(<>{thumbnails}</>, options);
  await waitFor(() => expect(options.downloadFile).toHaveBeenCalled());

  const [request] = options.downloadFile.mock.lastCall;
  expect(request.listRetainedKeys()).toEqual(['file-1.thumbnail.jpg', 'file-2.thumbnail.jpg']);
});

test('opening a file retains a mounted thumbnail', async () => {
  const options = createServerOptions();
  options.transport.setHandler('GET /files/file-2', () =>
    buildFile({id: 'file-2', viewUrl: 'https://outgate.test/view', viewMime: 'application/pdf'}),
  );
  const {store} = await renderWithProviders(THUMBNAIL, options);
  await findThumbnail();

  await act(() => store.dispatch(openFile('file-2')));

  const [request] = options.downloadFile.mock.lastCall;
  expect(request.cacheKey).toBe('file-2.pdf');
  expect(request.listRetainedKeys()).toEqual(['file-1.thumbnail.jpg']);
});

test('a thumbnail whose file is missing is downloaded and loaded again', async () => {
  const options = createServerOptions();
  await renderWithProviders(THUMBNAIL, options);
  const failedImage = await findThumbnail();
  await options.services.fileStore.clearDownloads();

  await emitLoadError();

  await waitFor(() => expect(options.downloadFile).toHaveBeenCalledTimes(2));
  expect(failedImage).not.toBeOnTheScreen();
  expect(await findThumbnail()).toHaveProp('source', DOWNLOAD_SOURCE);
});

test('a second load error starts no download', async () => {
  const options = createServerOptions();
  jest.spyOn(options.services.fileStore, 'getDownloadUri').mockResolvedValue(null);
  await renderWithProviders(THUMBNAIL, options);
  await emitLoadError();

  await emitLoadError();

  expect(options.downloadFile).toHaveBeenCalledTimes(2);
});

test('a download that finishes after sign-out is deleted', async () => {
  const options = createServerOptions();
  const {downloadUris} = options.services.fileStore;
  let finishDownload;
  options.downloadFile.mockImplementationOnce(async ({cacheKey}) => {
    await new Promise(resolve => (finishDownload = resolve));
    downloadUris.set(cacheKey, DOWNLOAD_SOURCE.uri);
    return {status: 'downloaded', ...DOWNLOAD_SOURCE};
  });
  const {store} = await renderWithProviders(THUMBNAIL, options);
  await waitFor(() => expect(options.downloadFile).toHaveBeenCalled());
  screen.unmount();

  store.dispatch(signedOut({reason: 'user'}));
  await act(async () => finishDownload());

  expect(downloadUris.size).toBe(0);
});
