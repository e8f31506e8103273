import type {ImageSize} from '@core/device/photoFormat';

export const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` translate the image's center from the viewport's center. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Multiplies the scale and keeps the content under `focus`, a viewport position, in place. */
export function scaleAroundPoint(
  zoom: Zoom,
  factor: number,
  focus: Point,
  viewport: ImageSize,
): Zoom {
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio};
}

export function toggleZoom(zoom: Zoom, focus: Point, viewport: ImageSize): Zoom {
  return zoom.scale > 1 ? FITTED_ZOOM : scaleAroundPoint(zoom, DOUBLE_TAP_SCALE, focus, viewport);
}

/** Limits the translation, so that no edge of the image moves inside the viewport. */
export function clampTranslation({scale, x, y}: Zoom, image: ImageSize, viewport: ImageSize): Zoom {
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(image.width * fitScale * scale - viewport.width, 0) / 2;
  const maxY = Math.max(image.height * fitScale * scale - viewport.height, 0) / 2;
  return {scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY)};
}
