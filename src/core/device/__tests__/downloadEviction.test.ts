import {MAX_DOWNLOAD_CACHE_BYTES, selectKeysToEvict} from '../downloadEviction';

function buildHalfCacheEntry(key, downloadedAtMs) {
  return {key, downloadedAtMs, sizeBytes: MAX_DOWNLOAD_CACHE_BYTES / 2};
}

test('a cache exactly at its limit evicts nothing', () => {
  expect(selectKeysToEvict([buildHalfCacheEntry('a', 1), buildHalfCacheEntry('b', 2)])).toEqual([]);
});

test('a cache over its limit evicts the oldest entry', () => {
  const entries = [
    buildHalfCacheEntry('b', 2),
    buildHalfCacheEntry('oldest', 1),
    buildHalfCacheEntry('c', 3),
  ];

  expect(selectKeysToEvict(entries)).toEqual(['oldest']);
});
