import type {DeviceServices} from '@core/device/DeviceServices';
import {FakePushService} from '@dev/fakes/FakePushService';

import {version} from '../../app.json';
import {authSession} from './services/authSession';
import {crypto} from './services/crypto';
import {filePicker} from './services/filePicker';
import {createFileStore} from './services/fileStore';
import {createMicrophone} from './services/microphone';
import {network} from './services/network';
import {createNotifications} from './services/notifications';
import {PdfViewer} from './services/PdfViewer';
import {permissions} from './services/permissions';
import {photos} from './services/photos';
import {createSpeech} from './services/speech';
import {createStorage} from './services/storage';

declare global {
  interface Window {
    emitTestAlert: FakePushService['emitTestAlert'];
  }
}

export function createPreviewServices(): DeviceServices {
  return {
    config: {
      serverUrl: import.meta.env.OUTGATE_SERVER_URL ?? `http://${window.location.hostname}:8000`,
      appVersion: version,
    },
    storage: createStorage(''),
    secureStorage: createStorage('secure:'),
    network,
    crypto,
    authSession,
    appearance: {
      setColorScheme(preference) {
        document.documentElement.style.colorScheme =
          preference === 'system' ? 'light dark' : preference;
      },
    },
    clipboard: {copyText: text => window.navigator.clipboard.writeText(text)},
    haptics: {playFeedback: () => {}},
    permissions,
    filePicker,
    photos,
    fileStore: createFileStore(),
    PdfViewer,
    createPushService(source) {
      const pushService = new FakePushService(source);
      window.emitTestAlert = kind => pushService.emitTestAlert(kind);
      return pushService;
    },
    notifications: createNotifications(),
    microphone: createMicrophone(),
    speech: createSpeech(),
    keepAwake: {keepScreenAwake: () => () => {}},
  };
}
