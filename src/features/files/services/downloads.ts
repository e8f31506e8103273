import type {ApiErrorCode} from '@core/api/ApiError';
import {UNCACHED_QUERY} from '@core/api/baseApi';
import {getErrorCode} from '@core/api/errorMessages';
import {api, type FileDetail} from '@core/api/generated';
import type {TransferOptions} from '@core/device/FileStore';
import type {AppThunk} from '@store/types';

import {
  fileReceived,
  fileRemoved,
  selectOpenedFile,
  type OpenedFile,
} from '../state/openedFilesSlice';
import {getExtension} from './fileRules';
import {selectThumbnailKeysInUse} from './thumbnails';

/** `converting` is a HEIC photo whose JPEG preview is not ready. */
export type FileContent =
  | {status: 'ready'; uri: string}
  | {status: 'loading'; percent: number}
  | {status: 'converting'}
  | {status: 'unreadable'}
  | {status: 'failed'; errorCode: ApiErrorCode};

type RefreshResult = {detail: FileDetail} | {errorCode: ApiErrorCode};

export function getCacheKey({id, viewMime}: OpenedFile): string {
  return `${id}.${getExtension(viewMime)}`;
}

/** Stores the file's record, or removes it if the user can no longer read the file. */
export function refreshFile(fileId: string): AppThunk<Promise<RefreshResult>> {
  return async dispatch => {
    await dispatch(api.util.getRunningQueryThunk('getFile', {fileId}));
    const {data, error} = await dispatch(api.endpoints.getFile.initiate({fileId}, UNCACHED_QUERY));
    if (data && !error) {
      dispatch(fileReceived(data));
      return {detail: data};
    }
    const errorCode = getErrorCode(error);
    if (errorCode === 'not_found') {
      dispatch(fileRemoved(fileId));
    }
    return {errorCode};
  };
}

function downloadContent(
  detail: FileDetail,
  options: TransferOptions,
): AppThunk<Promise<FileContent>> {
  return async (_dispatch, getState, {services: {fileStore}}) => {
    if (!detail.viewUrl) {
      return {status: detail.previewState === 'pending' ? 'converting' : 'unreadable'};
    }
    const cacheKey = getCacheKey(detail);
    const result = await fileStore.downloadFile({
      ...options,
      url: detail.viewUrl,
      cacheKey,
      listRetainedKeys: () => selectThumbnailKeysInUse(getState()),
    });
    // The message was deleted, or the user signed out, during the download.
    if (!selectOpenedFile(getState(), detail.id)) {
      await fileStore.deleteDownload(cacheKey);
      return {status: 'failed', errorCode: 'not_found'};
    }
    return result.status === 'downloaded'
      ? {status: 'ready', uri: result.uri}
      : {status: 'failed', errorCode: 'unreachable'};
  };
}

/** Returns an earlier download without waiting for the server, and otherwise downloads the file. */
export function openFile(
  fileId: string,
  options: TransferOptions = {},
): AppThunk<Promise<FileContent>> {
  return async (dispatch, getState, {services: {fileStore}}) => {
    const cachedFile = selectOpenedFile(getState(), fileId);
    const request = dispatch(refreshFile(fileId));
    const uri = cachedFile && (await fileStore.getDownloadUri(getCacheKey(cachedFile)));
    if (uri) {
      return {status: 'ready', uri};
    }
    const result = await request;
    return 'detail' in result
      ? dispatch(downloadContent(result.detail, options))
      : {status: 'failed', errorCode: result.errorCode};
  };
}
