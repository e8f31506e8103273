import {mkdir} from '@dr.pogodin/react-native-fs';

import {MAX_DOWNLOAD_CACHE_BYTES} from '../../device/downloadEviction';
import {fileStore} from '../fileStore';
import {downloadToPath} from '../transfers';

const mockFiles = new Map();

jest.mock('../transfers', () => ({downloadToPath: jest.fn()}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const listPaths = root => [...mockFiles.keys()].filter(path => `${path}/`.startsWith(`${root}/`));
  async function copyFile(source, destination) {
    if (!mockFiles.has(source) || mockFiles.has(destination)) {
      throw new Error(`Cannot copy source=${source} to destination=${destination}`);
    }
    mockFiles.set(destination, mockFiles.get(source));
  }
  return {
    CachesDirectoryPath: '/caches',
    DocumentDirectoryPath: '/documents',
    TemporaryDirectoryPath: '/tmp',
    copyFile,
    exists: async path => listPaths(path).length > 0,
    mkdir: jest.fn(),
    moveFile: (source, destination) =>
      copyFile(source, destination).then(() => mockFiles.delete(source)),
    readDir: async root => listPaths(root).map(path => ({path, ...mockFiles.get(path)})),
    unlink: async root => listPaths(root).forEach(path => mockFiles.delete(path)),
  };
});

const DOWNLOAD = {url: 'https://outgate.test/f1', cacheKey: 'f1.pdf'};

function writeFile(path, attributes = {}) {
  mockFiles.set(path, {size: 1, mtime: new Date(), ...attributes});
}

beforeEach(() => {
  mockFiles.clear();
  downloadToPath.mockImplementation(async path => writeFile(path));
});

test.each([
  ['file:///tmp/Pe%C3%B1a%204471.pdf', '/tmp/Peña 4471.pdf'],
  ['content://downloads/msf%3A7', 'content://downloads/msf%3A7'],
])('a file picked as %s is saved', async (uri, sourcePath) => {
  writeFile(sourcePath);

  await fileStore.saveFile({uri}, 'outbox/1.pdf');

  expect(await fileStore.getFileUri('outbox/1.pdf')).toBe('file:///documents/saved/outbox/1.pdf');
});

test('the URI of a saved file is percent-encoded', async () => {
  writeFile('/documents/saved/BOL #7.pdf');

  expect(await fileStore.getFileUri('BOL #7.pdf')).toBe('file:///documents/saved/BOL%20%237.pdf');
});

test('a missing file is not uploaded', async () => {
  const result = await fileStore.uploadFile({file: {relativePath: 'missing.pdf'}});

  expect(result).toEqual({status: 'failed', reason: 'file_missing'});
});

test('a download is found by its cache key', async () => {
  await fileStore.downloadFile(DOWNLOAD);

  expect(await fileStore.getDownloadUri('f1.pdf')).toBe('file:///documents/downloads/f1.pdf');
});

test('downloads are excluded from iOS backups', async () => {
  await fileStore.downloadFile(DOWNLOAD);

  expect(mkdir).toHaveBeenLastCalledWith('/documents/downloads', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('a repeated download replaces the first', async () => {
  await fileStore.downloadFile(DOWNLOAD);

  expect(await fileStore.downloadFile(DOWNLOAD)).toMatchObject({status: 'downloaded'});
});

test('an interrupted download leaves no file', async () => {
  downloadToPath.mockImplementation(async path => {
    writeFile(path);
    throw new Error('Download interrupted');
  });

  expect(await fileStore.downloadFile(DOWNLOAD)).toEqual({status: 'failed'});
  expect(mockFiles.size).toBe(0);
});

test('a download into a full cache evicts the oldest file', async () => {
  writeFile('/documents/downloads/old.pdf', {size: MAX_DOWNLOAD_CACHE_BYTES, mtime: new Date(0)});

  await fileStore.downloadFile(DOWNLOAD);

  expect([...mockFiles.keys()]).toEqual(['/documents/downloads/f1.pdf']);
});

test('a download into a full cache keeps a retained file', async () => {
  writeFile('/documents/downloads/visible.thumbnail.jpg', {mtime: new Date(0)});
  writeFile('/documents/downloads/old.pdf', {size: MAX_DOWNLOAD_CACHE_BYTES, mtime: new Date(1)});

  await fileStore.downloadFile({...DOWNLOAD, listRetainedKeys: () => ['visible.thumbnail.jpg']});

  expect([...mockFiles.keys()]).toEqual([
    '/documents/downloads/visible.thumbnail.jpg',
    '/documents/downloads/f1.pdf',
  ]);
});

test('clearing the downloads keeps the saved files', async () => {
  writeFile('/documents/saved/1.pdf');
  writeFile('/documents/downloads/2.pdf');

  await fileStore.clearDownloads();

  expect([...mockFiles.keys()]).toEqual(['/documents/saved/1.pdf']);
});

test('clearing everything also deletes temporary copies', async () => {
  writeFile('/documents/saved/1.pdf');
  writeFile('/documents/downloads/2.pdf');
  writeFile('/tmp/3.jpg');
  writeFile('/caches/ImageManipulator/4.jpg');

  await fileStore.clearAll();

  expect(mockFiles.size).toBe(0);
});
