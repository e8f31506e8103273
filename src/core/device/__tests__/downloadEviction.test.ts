import {
  MAX_DOWNLOAD_CACHE_BYTES,
  MAX_THUMBNAIL_COUNT,
  selectKeysToEvict,
} from '../downloadEviction';

function buildHalfCacheEntry(key, downloadedAtMs) {
  return {key, downloadedAtMs, sizeBytes: MAX_DOWNLOAD_CACHE_BYTES / 2};
}

function buildThumbnailEntries(count) {
  return Array.from({length: count}, (_value, index) => ({
    key: `${index}.thumbnail.jpg`,
    downloadedAtMs: index + 1,
    sizeBytes: 1,
  }));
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
  const thumbnails = buildThumbnailEntries(MAX_THUMBNAIL_COUNT + 1);
  const openedFile = {key: 'file.pdf', downloadedAtMs: 0, sizeBytes: 1};

  expect(selectKeysToEvict([openedFile, ...thumbnails])).toEqual(['0.thumbnail.jpg']);
});

test('the oldest thumbnail that is not retained is evicted', () => {
  const thumbnails = buildThumbnailEntries(MAX_THUMBNAIL_COUNT + 1);

  expect(selectKeysToEvict(thumbnails, ['0.thumbnail.jpg'])).toEqual(['1.thumbnail.jpg']);
});

test('retained thumbnails may exceed the limit', () => {
  const thumbnails = buildThumbnailEntries(MAX_THUMBNAIL_COUNT + 1);
  const retainedKeys = thumbnails.map(({key}) => key);

  expect(selectKeysToEvict(thumbnails, retainedKeys)).toEqual([]);
});
