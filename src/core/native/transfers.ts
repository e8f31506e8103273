import ReactNativeBlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';

import type {
  DownloadRequest,
  TransferOptions,
  UploadRequest,
  UploadResult,
} from '../device/FileStore';

/** Android sets no write timeout for an upload and no read timeout for a download. */
export const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

/** Rejects on abort, on a network error and after `TRANSFER_IDLE_TIMEOUT_MS` without progress. */
async function waitForTransfer(
  task: StatefulPromise<FetchBlobResponse>,
  progressEvent: 'progress' | 'uploadProgress',
  {signal, onProgress}: TransferOptions,
): Promise<FetchBlobResponse> {
  const cancelTask = () => task.cancel();
  let idleTimer = setTimeout(cancelTask, TRANSFER_IDLE_TIMEOUT_MS);

  task[progressEvent]((transferredBytes, totalBytes) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancelTask, TRANSFER_IDLE_TIMEOUT_MS);
    if (totalBytes > 0) {
      onProgress?.(Math.min(1, transferredBytes / totalBytes));
    }
  });
  signal?.addEventListener('abort', cancelTask);
  if (signal?.aborted) {
    cancelTask();
  }

  try {
    return await task;
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', cancelTask);
  }
}

/** Does not use React Native's FormData, which percent-encodes the whole file name. */
export async function uploadFromPath(path: string, request: UploadRequest): Promise<UploadResult> {
  const {url, headers, fields, file, signal} = request;
  const parts = [
    ...Object.entries(fields).map(([name, data]) => ({name, data})),
    {
      name: 'file',
      // The library writes the name into the part's header unescaped.
      filename: file.name.replace(/["\r\n]/g, encodeURIComponent),
      type: file.mime,
      data: ReactNativeBlobUtil.wrap(path),
    },
  ];

  try {
    const task = ReactNativeBlobUtil.config({}).fetch('POST', url, headers, parts);
    const response = await waitForTransfer(task, 'uploadProgress', request);
    return {status: 'responded', httpStatus: response.info().status, body: await response.text()};
  } catch {
    return signal?.aborted ? {status: 'cancelled'} : {status: 'failed', reason: 'network'};
  }
}

/** On rejection, `path` may hold a partial file or an error body. */
export async function downloadToPath(path: string, request: DownloadRequest): Promise<void> {
  const task = ReactNativeBlobUtil.config({path}).fetch('GET', request.url);
  const {status} = (await waitForTransfer(task, 'progress', request)).info();
  if (status !== 200) {
    throw new Error(`Download of cacheKey=${request.cacheKey} returned status=${status}`);
  }
}
