import type {PickedFile} from './FilePickerService';

export interface TransferOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface UploadRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** A saved file, sent as the multipart field `file`. */
  file: {relativePath: string; name: string; mime: string};
}

export type UploadResult =
  | {status: 'responded'; httpStatus: number; body: string}
  | {status: 'cancelled'}
  | {status: 'failed'; reason: 'network' | 'file_missing'};

export interface DownloadRequest extends TransferOptions {
  url: string;
  /** Identifies the content across signed URLs. Ends with its extension: `<fileId>.pdf`. */
  cacheKey: string;
  /** Returns the cache keys that must not be evicted. It is called after the transfer. */
  listRetainedKeys?(): string[];
}

export type DownloadResult =
  {status: 'downloaded'; uri: string} | {status: 'cancelled'} | {status: 'failed'};

/** Holds saved files, which stay until deleted, and downloads, which form a bounded cache. */
export interface FileStore {
  /** Copies `file` to durable storage. Rejects when it is unreadable or the disk is full. */
  saveFile(file: PickedFile, relativePath: string): Promise<void>;
  /** Returns null for a missing file. URIs change between launches: persist `relativePath`. */
  getFileUri(relativePath: string): Promise<string | null>;
  /** Ignores a missing file. */
  deleteFile(relativePath: string): Promise<void>;
  /** Sends a multipart POST request. Every HTTP status resolves as `responded`. */
  uploadFile(request: UploadRequest): Promise<UploadResult>;
  /** Stores a 200 response under `cacheKey`, then evicts the oldest downloads over the limit. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  getDownloadUri(cacheKey: string): Promise<string | null>;
  deleteDownload(cacheKey: string): Promise<void>;
  clearDownloads(): Promise<void>;
  /** Deletes the saved files and the downloads. */
  clearAll(): Promise<void>;
}
