import {selectKeysToEvict} from '@core/device/downloadEviction';
import type {FileStore} from '@core/device/FileStore';

import {createBlobStore, type BlobStore} from './blobStore';
import {readBlob} from './readBlob';
import {sendRequest} from './sendRequest';

async function evictDownloads(downloads: BlobStore, retainedKeys?: string[]): Promise<void> {
  const entries = (await downloads.listEntries()).map(([key, {blob, storedAtMs}]) => ({
    key,
    sizeBytes: blob.size,
    downloadedAtMs: storedAtMs,
  }));
  await Promise.all(selectKeysToEvict(entries, retainedKeys).map(downloads.deleteBlob));
}

export function createFileStore(): FileStore {
  const savedFiles = createBlobStore('saved-files');
  const downloads = createBlobStore('downloads');

  return {
    async saveFile(file, relativePath) {
      await savedFiles.putBlob(relativePath, await readBlob(file.uri));
    },
    getFileUri: savedFiles.getUri,
    deleteFile: savedFiles.deleteBlob,

    async uploadFile({file, fields, ...request}) {
      const blob = await savedFiles.getBlob(file.relativePath);
      if (!blob) {
        return {status: 'failed', reason: 'file_missing'};
      }
      const formData = new FormData();
      Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
      formData.append('file', new File([blob], file.name, {type: file.mime}));
      try {
        const {httpStatus, body} = await sendRequest({...request, body: formData});
        return {status: 'responded', httpStatus, body: await body.text()};
      } catch {
        return request.signal?.aborted
          ? {status: 'cancelled'}
          : {status: 'failed', reason: 'network'};
      }
    },

    async downloadFile({cacheKey, listRetainedKeys, ...request}) {
      try {
        const {httpStatus, body} = await sendRequest(request);
        if (httpStatus !== 200) {
          return {status: 'failed'};
        }
        const uri = await downloads.putBlob(cacheKey, body);
        await evictDownloads(downloads, listRetainedKeys?.());
        return {status: 'downloaded', uri};
      } catch {
        return {status: request.signal?.aborted ? 'cancelled' : 'failed'};
      }
    },
    getDownloadUri: downloads.getUri,
    deleteDownload: downloads.deleteBlob,
    clearDownloads: downloads.deleteAll,

    async clearAll() {
      await Promise.all([savedFiles.deleteAll(), downloads.deleteAll()]);
    },
  };
}
