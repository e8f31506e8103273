import {createHash, randomUUID} from 'node:crypto';

import type {ColorSchemePreference} from '@core/device/AppearanceService';
import {createSocketPushService} from '@core/device/createSocketPushService';
import type {DeviceServices} from '@core/device/DeviceServices';
import type {HapticFeedback} from '@core/device/HapticsService';

import {createFakeAuthSession} from './createFakeAuthSession';
import {createFakeFilePicker} from './createFakeFilePicker';
import {createFakeFileStore} from './createFakeFileStore';
import {createFakeMicrophone} from './createFakeMicrophone';
import {createFakeNetwork} from './createFakeNetwork';
import {createFakeNotifications} from './createFakeNotifications';
import {createFakePermissions} from './createFakePermissions';
import {createFakeSpeech} from './createFakeSpeech';
import {createFakeStorage} from './createFakeStorage';
import {FakePdfViewer} from './FakePdfViewer';

function createFakeAppearance() {
  const fake = {
    colorScheme: 'system',
    setColorScheme(preference: ColorSchemePreference) {
      fake.colorScheme = preference;
    },
  };
  return fake;
}

function createFakeClipboard() {
  const copiedTexts: string[] = [];
  return {copiedTexts, copyText: (text: string) => copiedTexts.push(text)};
}

function createFakeHaptics() {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    playFeedback: (feedback: HapticFeedback) => playedFeedback.push(feedback),
  };
}

function createFakeKeepAwake() {
  const fake = {
    isActive: false,
    keepScreenAwake() {
      fake.isActive = true;
      return () => {
        fake.isActive = false;
      };
    },
  };
  return fake;
}

function createDefaultFakes() {
  return {
    config: {serverUrl: 'https://outgate.test', appVersion: '1.0.0'},
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    network: createFakeNetwork(),
    crypto: {
      createUuid: (): string => randomUUID(),
      computeSha256Hex: async text => createHash('sha256').update(text).digest('hex'),
    },
    authSession: createFakeAuthSession(),
    appearance: createFakeAppearance(),
    clipboard: createFakeClipboard(),
    haptics: createFakeHaptics(),
    permissions: createFakePermissions(),
    filePicker: createFakeFilePicker(),
    photos: {shrinkPhoto: async photo => photo},
    fileStore: createFakeFileStore(),
    PdfViewer: FakePdfViewer,
    createPushService: createSocketPushService,
    notifications: createFakeNotifications(),
    microphone: createFakeMicrophone(),
    speech: createFakeSpeech(),
    keepAwake: createFakeKeepAwake(),
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createDefaultFakes>;

/** In-memory device services for Jest and Node, with members that control and inspect them. */
export function createFakeServices<Overrides extends Partial<DeviceServices> = object>(
  overrides?: Overrides,
): FakeServices & Overrides {
  return Object.assign(createDefaultFakes(), overrides);
}
