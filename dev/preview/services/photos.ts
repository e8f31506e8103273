import {buildJpegName, computePhotoSize, PHOTO_JPEG_QUALITY} from '@core/device/photoFormat';
import type {PhotoService} from '@core/device/PhotoService';

import {readBlob} from './readBlob';

async function encodeJpeg(uri: string): Promise<Blob> {
  // createImageBitmap applies the EXIF orientation.
  const bitmap = await window.createImageBitmap(await readBlob(uri));
  const {width, height} = computePhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY});
}

export const photos: PhotoService = {
  async shrinkPhoto(photo) {
    try {
      const jpeg = await encodeJpeg(photo.uri);
      return {
        uri: URL.createObjectURL(jpeg),
        name: buildJpegName(photo.name),
        mime: jpeg.type,
        sizeBytes: jpeg.size,
      };
    } catch {
      return photo;
    }
  },
};
