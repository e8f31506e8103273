import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {randomUUID} from 'expo-crypto';

import {selectKeysToEvict} from '../device/downloadEviction';
import type {DownloadRequest, FileStore} from '../device/FileStore';
import {convertPathToUri, convertUriToPath} from './fileUris';
import {downloadToPath, uploadFromPath} from './transfers';

// The system may purge the caches directory, which would make files unreadable offline.
const SAVED_DIRECTORY = `${DocumentDirectoryPath}/saved`;
const DOWNLOAD_DIRECTORY = `${DocumentDirectoryPath}/downloads`;
const RESIZED_PHOTO_DIRECTORY = `${CachesDirectoryPath}/ImageManipulator`;

const getSavedPath = (relativePath: string) => `${SAVED_DIRECTORY}/${relativePath}`;
const getDownloadPath = (cacheKey: string) =>
  `${DOWNLOAD_DIRECTORY}/${cacheKey.replace(/[^\w.-]/g, '_')}`;

async function findUri(path: string): Promise<string | null> {
  return (await exists(path)) ? convertPathToUri(path) : null;
}

async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function prepareDestination(path: string): Promise<void> {
  await mkdir(path.slice(0, path.lastIndexOf('/')), {NSURLIsExcludedFromBackupKey: true});
  // iOS does not copy or move onto an existing file.
  await deletePath(path);
}

async function evictDownloads({listRetainedKeys}: DownloadRequest): Promise<void> {
  const entries = (await readDir(DOWNLOAD_DIRECTORY)).map(({path, size, mtime}) => ({
    key: path,
    sizeBytes: size,
    downloadedAtMs: mtime?.getTime() ?? 0,
  }));
  const retainedPaths = listRetainedKeys?.().map(getDownloadPath);
  // A concurrent download may evict the same file.
  await Promise.allSettled(selectKeysToEvict(entries, retainedPaths).map(deletePath));
}

/** Deletes the copies that the pickers and the photo resizer leave. Skips files in use. */
async function deleteTemporaryFiles(): Promise<void> {
  const paths = (await readDir(TemporaryDirectoryPath)).map(entry => entry.path);
  await Promise.allSettled([...paths, RESIZED_PHOTO_DIRECTORY].map(deletePath));
}

export const fileStore: FileStore = {
  async saveFile(file, relativePath) {
    const path = getSavedPath(relativePath);
    await prepareDestination(path);
    await copyFile(convertUriToPath(file.uri), path);
  },
  getFileUri: relativePath => findUri(getSavedPath(relativePath)),
  deleteFile: relativePath => deletePath(getSavedPath(relativePath)),

  async uploadFile(request) {
    const path = getSavedPath(request.file.relativePath);
    // Android would upload an empty part for a missing file.
    return (await exists(path))
      ? uploadFromPath(path, request)
      : {status: 'failed', reason: 'file_missing'};
  },

  async downloadFile(request) {
    const path = getDownloadPath(request.cacheKey);
    const partialPath = `${TemporaryDirectoryPath}/${randomUUID()}.partial`;
    try {
      await downloadToPath(partialPath, request);
      await prepareDestination(path);
      await moveFile(partialPath, path);
      await evictDownloads(request);
      return {status: 'downloaded', uri: convertPathToUri(path)};
    } catch {
      await deletePath(partialPath);
      return {status: request.signal?.aborted ? 'cancelled' : 'failed'};
    }
  },
  getDownloadUri: cacheKey => findUri(getDownloadPath(cacheKey)),
  deleteDownload: cacheKey => deletePath(getDownloadPath(cacheKey)),
  clearDownloads: () => deletePath(DOWNLOAD_DIRECTORY),

  async clearAll() {
    await Promise.all([
      deletePath(SAVED_DIRECTORY),
      deletePath(DOWNLOAD_DIRECTORY),
      deleteTemporaryFiles(),
    ]);
  },
};
