import type {PickedFile} from '@core/device/FilePickerService';
import type {FileStore, UploadRequest, UploadResult} from '@core/device/FileStore';

export interface FakeFileStore extends FileStore {
  /** Keyed by relative path. */
  savedFiles: Map<string, PickedFile>;
  /** Keyed by cache key. */
  downloadUris: Map<string, string>;
  uploadRequests: UploadRequest[];
  /** Produces the result of each upload. The default is a network failure. */
  handleUpload(request: UploadRequest): Promise<UploadResult>;
}

export function createFakeFileStore(): FakeFileStore {
  const savedFiles = new Map<string, PickedFile>();
  const downloadUris = new Map<string, string>();

  const fake: FakeFileStore = {
    savedFiles,
    downloadUris,
    uploadRequests: [],
    handleUpload: async () => ({status: 'failed', reason: 'network'}),
    async saveFile(file, relativePath) {
      savedFiles.set(relativePath, {...file, uri: `file:///saved/${relativePath}`});
    },
    getFileUri: async relativePath => savedFiles.get(relativePath)?.uri ?? null,
    async deleteFile(relativePath) {
      savedFiles.delete(relativePath);
    },
    async uploadFile(request) {
      if (!savedFiles.has(request.file.relativePath)) {
        return {status: 'failed', reason: 'file_missing'};
      }
      if (request.signal?.aborted) {
        return {status: 'cancelled'};
      }
      fake.uploadRequests.push(request);
      return new Promise((resolve, reject) => {
        request.signal?.addEventListener('abort', () => resolve({status: 'cancelled'}));
        fake.handleUpload(request).then(resolve, reject);
      });
    },
    async downloadFile({cacheKey}) {
      const uri = `file:///downloads/${cacheKey}`;
      downloadUris.set(cacheKey, uri);
      return {status: 'downloaded', uri};
    },
    getDownloadUri: async cacheKey => downloadUris.get(cacheKey) ?? null,
    async deleteDownload(cacheKey) {
      downloadUris.delete(cacheKey);
    },
    clearDownloads: async () => downloadUris.clear(),
    async clearAll() {
      savedFiles.clear();
      downloadUris.clear();
    },
  };
  return fake;
}
