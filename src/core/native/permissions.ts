import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';

import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../device/PermissionService';

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

const IOS_PERMISSIONS = {
  camera: PERMISSIONS.IOS.CAMERA,
  photos: PERMISSIONS.IOS.PHOTO_LIBRARY,
  microphone: PERMISSIONS.IOS.MICROPHONE,
};

const ANDROID_PERMISSIONS = {
  camera: PERMISSIONS.ANDROID.CAMERA,
  // Android's photo picker requires no permission.
  photos: null,
  microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
};

function getSystemPermission(name: Exclude<PermissionName, 'notifications'>): Permission | null {
  return Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];
}

async function checkSystemStatus(name: PermissionName): Promise<SystemStatus> {
  if (name === 'notifications') {
    return (await checkNotifications()).status;
  }
  const permission = getSystemPermission(name);
  return permission ? check(permission) : 'granted';
}

async function requestSystemStatus(name: PermissionName): Promise<SystemStatus> {
  if (name === 'notifications') {
    return (await requestNotifications(['alert', 'badge', 'sound'])).status;
  }
  const permission = getSystemPermission(name);
  return permission ? request(permission) : 'granted';
}

export const permissions: PermissionService = {
  checkPermission: async name => STATUS_BY_SYSTEM_STATUS[await checkSystemStatus(name)],
  requestPermission: async name => STATUS_BY_SYSTEM_STATUS[await requestSystemStatus(name)],
  openSettings: () => openSettings(),
};
