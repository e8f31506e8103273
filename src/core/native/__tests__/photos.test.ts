import {ImageManipulator} from 'expo-image-manipulator';

import {photos} from '../photos';

jest.mock('@dr.pogodin/react-native-fs', () => ({stat: async () => ({size: 700})}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

const PHOTO = {uri: 'file:///tmp/POD.HEIC', name: 'POD.HEIC', mime: 'image/heic', sizeBytes: 4000};

function mockDecodedImage() {
  const image = {
    width: 4000,
    height: 5000,
    saveAsync: async () => ({uri: 'file:///cache/resized.jpg'}),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn(async () => image),
    resize: jest.fn().mockReturnThis(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return {context, image};
}

test('the result describes the new JPEG', async () => {
  mockDecodedImage();

  expect(await photos.shrinkPhoto(PHOTO)).toEqual({
    uri: 'file:///cache/resized.jpg',
    name: 'POD.jpg',
    mime: 'image/jpeg',
    sizeBytes: 700,
  });
});

test('a large photo is resized to the pixel limit', async () => {
  const {context} = mockDecodedImage();

  await photos.shrinkPhoto(PHOTO);

  expect(context.resize).toHaveBeenCalledWith({width: 2000, height: 2500});
});

test('both bitmaps are released', async () => {
  const {image} = mockDecodedImage();

  await photos.shrinkPhoto(PHOTO);

  expect(image.release).toHaveBeenCalledTimes(2);
});

test('an undecodable photo is returned unchanged', async () => {
  const {context} = mockDecodedImage();
  context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  expect(await photos.shrinkPhoto(PHOTO)).toBe(PHOTO);
});
