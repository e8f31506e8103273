import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@core/device/PermissionService';

export interface FakePermissions extends PermissionService {
  statuses: Record<PermissionName, PermissionStatus>;
  /** The status that a `denied` permission takes when it is requested. */
  promptResult: PermissionStatus;
  requestedNames: PermissionName[];
  openSettingsCount: number;
}

export function createFakePermissions(): FakePermissions {
  const fake: FakePermissions = {
    statuses: {
      camera: 'granted',
      photos: 'granted',
      microphone: 'granted',
      notifications: 'granted',
    },
    promptResult: 'denied',
    requestedNames: [],
    openSettingsCount: 0,
    checkPermission: async name => fake.statuses[name],
    async requestPermission(name) {
      fake.requestedNames.push(name);
      if (fake.statuses[name] === 'denied') {
        fake.statuses[name] = fake.promptResult;
      }
      return fake.statuses[name];
    },
    async openSettings() {
      fake.openSettingsCount += 1;
    },
  };
  return fake;
}
