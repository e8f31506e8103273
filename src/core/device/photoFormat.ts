/** About 230 dpi for a letter page that fills the frame, at which 6-point print is legible. */
export const MAX_PHOTO_PIXELS = 5_000_000;
export const PHOTO_JPEG_QUALITY = 0.8;

export interface ImageSize {
  width: number;
  height: number;
}

/** Limits the area rather than the longer edge, so that a long, narrow ticket stays legible. */
export function computePhotoSize({width, height}: ImageSize): ImageSize {
  const scale = Math.min(1, Math.sqrt(MAX_PHOTO_PIXELS / (width * height)));
  return {width: Math.floor(width * scale), height: Math.floor(height * scale)};
}

export function buildJpegName(fileName: string): string {
  return `${fileName.replace(/\.(jpe?g|png|hei[cf]|webp|gif|avif)$/i, '')}.jpg`;
}
