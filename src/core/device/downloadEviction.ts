export const MAX_DOWNLOAD_CACHE_BYTES = 250 * 1024 * 1024;
/** Bounds the directory listing after each download, and the space taken from opened files. */
export const MAX_THUMBNAIL_COUNT = 300;
export const THUMBNAIL_KEY_SUFFIX = '.thumbnail.jpg';

export interface DownloadEntry {
  key: string;
  sizeBytes: number;
  downloadedAtMs: number;
}

/**
 * Returns the keys of the oldest entries over `MAX_DOWNLOAD_CACHE_BYTES` or `MAX_THUMBNAIL_COUNT`.
 * `retainedKeys` count toward both limits first, and are never returned.
 */
export function selectKeysToEvict(entries: DownloadEntry[], retainedKeys: string[] = []): string[] {
  const retainedKeySet = new Set(retainedKeys);
  const newestFirst = [...entries].sort((a, b) => b.downloadedAtMs - a.downloadedAtMs);
  const entriesByPriority = [
    ...newestFirst.filter(({key}) => retainedKeySet.has(key)),
    ...newestFirst.filter(({key}) => !retainedKeySet.has(key)),
  ];
  const thumbnailKeys = entriesByPriority
    .map(({key}) => key)
    .filter(key => key.endsWith(THUMBNAIL_KEY_SUFFIX));
  const keysOverLimit = new Set(thumbnailKeys.slice(MAX_THUMBNAIL_COUNT));
  let totalBytes = 0;

  for (const entry of entriesByPriority) {
    totalBytes += entry.sizeBytes;
    if (totalBytes > MAX_DOWNLOAD_CACHE_BYTES) {
      keysOverLimit.add(entry.key);
    }
  }
  return [...keysOverLimit].filter(key => !retainedKeySet.has(key));
}
