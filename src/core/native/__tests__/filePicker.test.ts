import {pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {filePicker, PICKER_DISMISSAL_DELAY_MS} from '../filePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {pdf: 'application/pdf', images: 'image/*'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
}));

const UUID = '7C9E6679-7425-40DE-944B-E07FC1F90AE7';
const ASSET = {uri: 'file:///tmp/1.jpg', fileName: `${UUID}.jpg`, type: 'image/jpg', fileSize: 9};
const DOCUMENT = {uri: 'content://downloads/7', name: 'BOL.pdf', type: 'application/pdf', size: 9};

async function pickPhotos(maxCount) {
  const result = filePicker.pickPhotos(maxCount);
  await jest.advanceTimersByTimeAsync(PICKER_DISMISSAL_DELAY_MS);
  return result;
}

beforeEach(() => jest.useFakeTimers({advanceTimers: false, now: new Date(2027, 0, 8, 9, 41, 5)}));

test('closing the camera is a cancellation', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await filePicker.takePhoto()).toEqual({status: 'cancelled'});
});

test.each([
  ['camera_unavailable', 'camera_unavailable'],
  ['permission', 'permission_denied'],
  ['others', 'unreadable'],
])('the camera error %s fails with reason %s', async (errorCode, reason) => {
  launchCamera.mockResolvedValue({errorCode});

  expect(await filePicker.takePhoto()).toEqual({status: 'failed', reason});
});

test.each([
  [`rn_image_picker_lib_temp_${UUID.toLowerCase()}.jpg`, 'Photo 2027-01-08 09.41.05.jpg'],
  [`${UUID}.png`, 'Photo 2027-01-08 09.41.05.png'],
  ['pod_signed.jpg', 'pod_signed.jpg'],
])('the photo %s is named %s', async (fileName, expectedName) => {
  launchImageLibrary.mockResolvedValue({assets: [{...ASSET, fileName}]});

  expect(await pickPhotos(1)).toMatchObject({files: [{name: expectedName}]});
});

test('iOS returns no photo while its picker is closing', async () => {
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});
  const onResult = jest.fn();

  filePicker.pickPhotos(1).then(onResult);
  await jest.advanceTimersByTimeAsync(PICKER_DISMISSAL_DELAY_MS - 1);

  expect(onResult).not.toHaveBeenCalled();
});

test('photos picked together get distinct names', async () => {
  launchImageLibrary.mockResolvedValue({assets: [ASSET, ASSET]});

  const {files} = await pickPhotos(2);

  expect(files[0].name).not.toBe(files[1].name);
});

test('the iOS type image/jpg becomes image/jpeg', async () => {
  launchCamera.mockResolvedValue({assets: [ASSET]});

  expect(await filePicker.takePhoto()).toMatchObject({files: [{mime: 'image/jpeg'}]});
});

test.each([0, 30_000_000])('a document of %d bytes is returned with its size', async size => {
  pick.mockResolvedValue([{...DOCUMENT, size}]);

  expect(await filePicker.pickDocuments()).toEqual({
    status: 'picked',
    files: [{uri: DOCUMENT.uri, name: 'BOL.pdf', mime: 'application/pdf', sizeBytes: size}],
  });
});

test('a document of unknown size is unreadable', async () => {
  pick.mockResolvedValue([{...DOCUMENT, size: null}]);

  expect(await filePicker.pickDocuments()).toEqual({status: 'failed', reason: 'unreadable'});
});

test('closing the document picker is a cancellation', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await filePicker.pickDocuments()).toEqual({status: 'cancelled'});
});

test('any other document picker error is a failure', async () => {
  pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  expect(await filePicker.pickDocuments()).toEqual({status: 'failed', reason: 'unreadable'});
});
