import {formatCount, formatFileSize, formatMoney} from '../numbers';

test.each([
  [10, '1 KB'],
  [212 * 1024, '212 KB'],
  [25 * 1024 * 1024, '25 MB'],
  [25 * 1024 * 1024 + 1, '25.1 MB'],
])('formatFileSize formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});

test.each([
  [117_005, '$1,170.05'],
  [-500, '-$5.00'],
])('formatMoney formats %d cents as %s', (amountCents, expected) => {
  expect(formatMoney(amountCents)).toBe(expected);
});

test.each([
  [0, '0 replies'],
  [1, '1 reply'],
  [1200, '1,200 replies'],
])('formatCount formats %d as %s', (count, expected) => {
  expect(formatCount(count, 'reply', 'replies')).toBe(expected);
});
