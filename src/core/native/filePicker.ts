import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import moment from 'moment';
import {Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';

import {
  UNKNOWN_MIME,
  type FilePickerService,
  type PickedFile,
  type PickResult,
} from '../device/FilePickerService';

export const PICKER_DISMISSAL_DELAY_MS = 500;

const FAILURE_REASON_BY_ERROR_CODE = {
  camera_unavailable: 'camera_unavailable',
  permission: 'permission_denied',
  others: 'unreadable',
} as const;

/** The image picker names camera photos, and every photo on iOS, with a UUID. */
const GENERATED_NAME_PATTERN = /^.*[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

function convertAsset({uri, fileName, type, fileSize}: Asset, index: number): PickedFile | null {
  if (!uri || !fileName || fileSize === undefined) {
    return null;
  }
  const timestamp = moment().format('YYYY-MM-DD HH.mm.ss');
  const suffix = index > 0 ? ` (${index + 1})` : '';
  return {
    uri,
    name: fileName.replace(GENERATED_NAME_PATTERN, `Photo ${timestamp}${suffix}`),
    // iOS reports the unregistered type `image/jpg`.
    mime: type === 'image/jpg' ? 'image/jpeg' : (type ?? UNKNOWN_MIME),
    sizeBytes: fileSize,
  };
}

function convertDocument({uri, name, type, size}: DocumentPickerResponse): PickedFile | null {
  if (!name || typeof size !== 'number') {
    return null;
  }
  return {uri, name, mime: type ?? UNKNOWN_MIME, sizeBytes: size};
}

function buildPickResult(files: Array<PickedFile | null>): PickResult {
  return files.length > 0 && files.every(file => file !== null)
    ? {status: 'picked', files}
    : {status: 'failed', reason: 'unreadable'};
}

function convertImageResponse({
  didCancel,
  errorCode,
  assets = [],
}: ImagePickerResponse): PickResult {
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode) {
    return {status: 'failed', reason: FAILURE_REASON_BY_ERROR_CODE[errorCode]};
  }
  return buildPickResult(assets.map(convertAsset));
}

export const filePicker: FilePickerService = {
  async takePhoto() {
    return convertImageResponse(
      await launchCamera({mediaType: 'photo', presentationStyle: 'fullScreen'}),
    );
  },

  async pickPhotos(maxCount) {
    const response = await launchImageLibrary({mediaType: 'photo', selectionLimit: maxCount});
    if (Platform.OS === 'ios') {
      // The library responds while the picker is still closing, when no Modal can be presented.
      await new Promise<void>(resolve => setTimeout(resolve, PICKER_DISMISSAL_DELAY_MS));
    }
    return convertImageResponse(response);
  },

  async pickDocuments() {
    try {
      const documents = await pick({type: [types.pdf, types.images], allowMultiSelection: true});
      return buildPickResult(documents.map(convertDocument));
    } catch (error) {
      return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
        ? {status: 'cancelled'}
        : {status: 'failed', reason: 'unreadable'};
    }
  },
};
