/**
 * Stores thumbnails as downloads, which sign-out erases. Given a remote URL, `Image` would keep a
 * copy in NSURLCache on iOS and in Fresco's disk cache on Android, and JavaScript can clear neither.
 */
import type {ApiError} from '@core/api/ApiError';
import {api} from '@core/api/generated';
import {THUMBNAIL_KEY_SUFFIX} from '@core/device/downloadEviction';
import type {AppDispatch, AppThunk, RootState} from '@store/types';

/** Half of the URL template's lifetime. */
const TEMPLATE_MAX_AGE_SECONDS = 1800;

const TEMPLATE_QUERY = {subscribe: false, forceRefetch: TEMPLATE_MAX_AGE_SECONDS};

api.enhanceEndpoints({endpoints: {getThumbnailAccess: {keepUnusedDataFor: Infinity}}});

function getThumbnailKey(fileId: string): string {
  return `${fileId}${THUMBNAIL_KEY_SUFFIX}`;
}

/** The query cache has an entry for each mounted `Thumbnail`, until 60 seconds after it unmounts. */
export function selectThumbnailKeysInUse(state: RootState): string[] {
  return thumbnailApi.util.selectCachedArgsForQuery(state, 'getThumbnailUri').map(getThumbnailKey);
}

function downloadThumbnail(
  fileId: string,
  signal: AbortSignal,
): AppThunk<Promise<{data: string} | {error: ApiError}>> {
  return async (dispatch, getState, {services: {fileStore}}) => {
    const cacheKey = getThumbnailKey(fileId);
    const cachedUri = await fileStore.getDownloadUri(cacheKey);
    if (cachedUri) {
      return {data: cachedUri};
    }
    const {data: access} = await dispatch(
      api.endpoints.getThumbnailAccess.initiate(undefined, TEMPLATE_QUERY),
    );
    if (!access) {
      return {error: {code: 'unreachable', message: 'Request for urlTemplate failed'}};
    }
    const url = access.urlTemplate.replace('{fileId}', fileId);
    const result = await fileStore.downloadFile({
      url,
      cacheKey,
      signal,
      listRetainedKeys: () => selectThumbnailKeysInUse(getState()),
    });
    // Sign-out aborts `signal`, possibly too late to cancel the transfer.
    if (signal.aborted) {
      await fileStore.deleteDownload(cacheKey);
    }
    return result.status === 'downloaded'
      ? {data: result.uri}
      : {
          error: {
            code: 'unreachable',
            message: `Download of cacheKey=${cacheKey} ${result.status}`,
          },
        };
  };
}

const thumbnailApi = api.injectEndpoints({
  endpoints: build => ({
    getThumbnailUri: build.query<string, string>({
      queryFn: (fileId, {dispatch, signal}) =>
        (dispatch as AppDispatch)(downloadThumbnail(fileId, signal)),
    }),
  }),
});

export const {useGetThumbnailUriQuery} = thumbnailApi;
