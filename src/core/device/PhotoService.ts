import type {PickedFile} from './FilePickerService';

export interface PhotoService {
  /**
   * Returns an upright JPEG named `*.jpg`, with at most `MAX_PHOTO_PIXELS` pixels.
   * Returns `photo` itself when the device cannot decode it.
   */
  shrinkPhoto(photo: PickedFile): Promise<PickedFile>;
}
