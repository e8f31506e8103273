export const MAX_DOWNLOAD_CACHE_BYTES = 250 * 1024 * 1024;

export interface DownloadEntry {
  key: string;
  sizeBytes: number;
  downloadedAtMs: number;
}

/** Returns the keys of the oldest entries that exceed `MAX_DOWNLOAD_CACHE_BYTES`. */
export function selectKeysToEvict(entries: DownloadEntry[]): string[] {
  const newestFirst = [...entries].sort((a, b) => b.downloadedAtMs - a.downloadedAtMs);
  const keysToEvict: string[] = [];
  let totalBytes = 0;

  for (const entry of newestFirst) {
    totalBytes += entry.sizeBytes;
    if (totalBytes > MAX_DOWNLOAD_CACHE_BYTES) {
      keysToEvict.push(entry.key);
    }
  }
  return keysToEvict;
}
