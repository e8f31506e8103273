import {stat} from '@dr.pogodin/react-native-fs';
import {ImageManipulator, SaveFormat, type ImageRef} from 'expo-image-manipulator';

import {buildJpegName, computePhotoSize, PHOTO_JPEG_QUALITY} from '../device/photoFormat';
import type {PhotoService} from '../device/PhotoService';
import {convertUriToPath} from './fileUris';

/** Returns the URI of a temporary JPEG. The decoder applies the EXIF orientation. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    resized = await context.resize(computePhotoSize(original)).renderAsync();
    const {uri} = await resized.saveAsync({format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY});
    return uri;
  } finally {
    // The bitmaps would otherwise stay in native memory until garbage collection.
    [context, original, resized].forEach(sharedObject => sharedObject?.release());
  }
}

export const photos: PhotoService = {
  async shrinkPhoto(photo) {
    try {
      const uri = await encodeJpeg(photo.uri);
      const {size} = await stat(convertUriToPath(uri));
      return {uri, name: buildJpegName(photo.name), mime: 'image/jpeg', sizeBytes: size};
    } catch {
      return photo;
    }
  },
};
