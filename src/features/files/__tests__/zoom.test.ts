import {
  clampTranslation,
  FITTED_ZOOM,
  MAX_SCALE,
  scaleAroundPoint,
  toggleZoom,
} from '../services/zoom';

const VIEWPORT = {width: 400, height: 800};
const CENTER = {x: 200, y: 400};

test('a pinch keeps the point between the fingers in place', () => {
  const zoom = scaleAroundPoint(FITTED_ZOOM, 2, {x: 300, y: 350}, VIEWPORT);

  expect(zoom).toEqual({scale: 2, x: -100, y: 50});
});

test.each([
  [0.1, 1],
  [100, MAX_SCALE],
])('a pinch by %d is limited to a scale of %d', (factor, expectedScale) => {
  expect(scaleAroundPoint(FITTED_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test('a double tap zooms in, and a second one fits the image again', () => {
  const zoom = toggleZoom(FITTED_ZOOM, CENTER, VIEWPORT);

  expect(zoom.scale).toBeGreaterThan(1);
  expect(toggleZoom(zoom, CENTER, VIEWPORT)).toEqual(FITTED_ZOOM);
});

test('a pan stops at the edges of the image', () => {
  const zoom = clampTranslation({scale: 2, x: 999, y: 999}, {width: 100, height: 50}, VIEWPORT);

  expect(zoom).toEqual({scale: 2, x: 200, y: 0});
});
