import {api, useGetThumbnailAccessQuery, type FileRecord} from '@core/api/generated';
import {useAppSelector} from '@shared/hooks/useAppStore';

/** Half of the URL template's lifetime. */
const RENEWAL_INTERVAL_SECONDS = 1800;

// A new template changes every URL and so bypasses the image cache. One is reused until renewal.
api.enhanceEndpoints({
  endpoints: {getThumbnailAccess: {keepUnusedDataFor: RENEWAL_INTERVAL_SECONDS}},
});

const selectAccessRequest = api.endpoints.getThumbnailAccess.select();

/** Returns undefined while the file has no thumbnail or the URL template is not fetched. */
export function useThumbnailUrl(file: Pick<FileRecord, 'id' | 'previewState'>): string | undefined {
  const hasThumbnail = file.previewState === 'ready';
  const hasFailed = useAppSelector(state => selectAccessRequest(state).isError);
  const {data} = useGetThumbnailAccessQuery(undefined, {
    skip: !hasThumbnail,
    refetchOnMountOrArgChange: RENEWAL_INTERVAL_SECONDS,
    refetchOnReconnect: hasFailed,
    pollingInterval: RENEWAL_INTERVAL_SECONDS * 1000,
  });

  return hasThumbnail ? data?.urlTemplate.replace('{fileId}', file.id) : undefined;
}
