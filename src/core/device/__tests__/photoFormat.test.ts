import fc from 'fast-check';

import {buildJpegName, computePhotoSize, MAX_PHOTO_PIXELS} from '../photoFormat';

test('a photo never exceeds the pixel limit', () => {
  const edge = fc.integer({min: 1, max: 30_000});

  fc.assert(
    fc.property(fc.record({width: edge, height: edge}), original => {
      const {width, height} = computePhotoSize(original);

      expect(width * height).toBeLessThanOrEqual(MAX_PHOTO_PIXELS);
    }),
    {seed: 1},
  );
});

test('a large photo keeps its aspect ratio', () => {
  const {width, height} = computePhotoSize({width: 6048, height: 8064});

  expect(width / height).toBeCloseTo(3 / 4);
});

test('a long, narrow photo under the pixel limit keeps its size', () => {
  expect(computePhotoSize({width: 800, height: 6000})).toEqual({width: 800, height: 6000});
});

test.each([
  ['IMG_0042.HEIC', 'IMG_0042.jpg'],
  ['Peña 提单 4471.png', 'Peña 提单 4471.jpg'],
  ['ticket no.4471', 'ticket no.4471.jpg'],
])('the JPEG name of %s is %s', (fileName, expectedName) => {
  expect(buildJpegName(fileName)).toBe(expectedName);
});
