import {downloadToPath, TRANSFER_IDLE_TIMEOUT_MS, uploadFromPath} from '../transfers';

const mockFetch = jest.fn();

jest.mock('react-native-blob-util', () => ({
  config: () => ({fetch: mockFetch}),
  wrap: path => `wrapped:${path}`,
}));
jest.useFakeTimers();

function mockTask() {
  const controls = {};
  const task = new Promise((resolve, reject) => {
    controls.respond = (status, body = '') => resolve({info: () => ({status}), text: () => body});
    controls.reject = () => reject(new Error('Request failed'));
  });
  const setProgressListener = listener => (controls.emitProgress = listener);
  mockFetch.mockReturnValue(
    Object.assign(task, {
      cancel: controls.reject,
      progress: setProgressListener,
      uploadProgress: setProgressListener,
    }),
  );
  return controls;
}

function startUpload({name = 'POD.pdf', ...options} = {}) {
  return uploadFromPath('/saved/1', {
    url: 'https://outgate.test/files',
    headers: {},
    fields: {clientId: 'f1'},
    file: {relativePath: '1', name, mime: 'application/pdf'},
    ...options,
  });
}

function getSentParts() {
  return mockFetch.mock.lastCall[3];
}

test('an upload sends its fields and its file', () => {
  mockTask();

  startUpload();

  expect(getSentParts()).toEqual([
    {name: 'clientId', data: 'f1'},
    {name: 'file', filename: 'POD.pdf', type: 'application/pdf', data: 'wrapped:/saved/1'},
  ]);
});

test('only quotes and line breaks are escaped in a file name', () => {
  mockTask();

  startUpload({name: 'Peña 提单 40"\n.pdf'});

  expect(getSentParts()[1].filename).toBe('Peña 提单 40%22%0A.pdf');
});

test('an HTTP error is returned as a response', async () => {
  mockTask().respond(413, '{"error":{}}');

  expect(await startUpload()).toEqual({status: 'responded', httpStatus: 413, body: '{"error":{}}'});
});

test('a lost connection is a network failure', async () => {
  mockTask().reject();

  expect(await startUpload()).toEqual({status: 'failed', reason: 'network'});
});

test('progress is reported as a fraction', () => {
  const task = mockTask();
  const onProgress = jest.fn();
  startUpload({onProgress});

  task.emitProgress(25, 100);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('aborting the signal cancels the upload', async () => {
  mockTask();
  const controller = new AbortController();
  const upload = startUpload({signal: controller.signal});

  controller.abort();

  expect(await upload).toEqual({status: 'cancelled'});
});

test('an upload without progress fails after the idle timeout', async () => {
  mockTask();
  const upload = startUpload();

  jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS);

  expect(await upload).toEqual({status: 'failed', reason: 'network'});
});

test('progress restarts the idle timeout', async () => {
  const task = mockTask();
  const upload = startUpload();

  jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS - 1);
  task.emitProgress(1, 100);
  jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS - 1);
  task.respond(201);

  expect(await upload).toMatchObject({httpStatus: 201});
});

test('a download with an error status rejects', async () => {
  mockTask().respond(403);

  const download = downloadToPath('/tmp/1', {url: 'https://outgate.test/1', cacheKey: '1.pdf'});

  await expect(download).rejects.toThrow('status=403');
});
