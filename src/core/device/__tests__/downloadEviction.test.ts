import {
  MAX_DOWNLOAD_CACHE_BYTES,
  MAX_THUMBNAIL_COUNT,
  selectKeysToEvict,
} from '../downloadEviction';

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

test('thumbnails over their own limit evict the oldest thumbnail and no opened file', () => {
  const thumbnails = Array.from({length: MAX_THUMBNAIL_COUNT + 1}, (_value, index) => ({
    key: `${index}.thumbnail.jpg`,
    downloadedAtMs: index + 1,
    sizeBytes: 1,
  }));
  const openedFile = {key: 'file.pdf', downloadedAtMs: 0, sizeBytes: 1};

  expect(selectKeysToEvict([openedFile, ...thumbnails])).toEqual(['0.thumbnail.jpg']);
});
