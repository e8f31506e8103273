import {Platform} from 'react-native';
import {check, PERMISSIONS, request, requestNotifications} from 'react-native-permissions';

import {permissions} from '../permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the system status %s is reported as %s', async (systemStatus, expectedStatus) => {
  check.mockResolvedValueOnce(systemStatus);

  expect(await permissions.checkPermission('photos')).toBe(expectedStatus);
});

test.each([
  ['ios', 'camera', PERMISSIONS.IOS.CAMERA],
  ['ios', 'photos', PERMISSIONS.IOS.PHOTO_LIBRARY],
  ['ios', 'microphone', PERMISSIONS.IOS.MICROPHONE],
  ['android', 'camera', PERMISSIONS.ANDROID.CAMERA],
  ['android', 'microphone', PERMISSIONS.ANDROID.RECORD_AUDIO],
])('on %s, %s requests %s', async (platform, name, expectedPermission) => {
  Platform.OS = platform;

  await permissions.requestPermission(name);

  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test('on Android, photos are granted without a prompt', async () => {
  Platform.OS = 'android';

  expect(await permissions.requestPermission('photos')).toBe('granted');
  expect(request).not.toHaveBeenCalled();
});

test('the notification request includes the icon badge', async () => {
  await permissions.requestPermission('notifications');

  expect(requestNotifications).toHaveBeenCalledWith(expect.arrayContaining(['badge']));
});
