import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';

import type {AppConfig} from '../device/AppConfig';
import {createSocketPushService} from '../device/createSocketPushService';
import type {DeviceServices} from '../device/DeviceServices';
import {appearance} from './appearance';
import {authSession} from './authSession';
import {crypto} from './crypto';
import {filePicker} from './filePicker';
import {fileStore} from './fileStore';
import {haptics} from './haptics';
import {keepAwake} from './keepAwake';
import {createMicrophone} from './microphone';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {PdfViewer} from './PdfViewer';
import {permissions} from './permissions';
import {photos} from './photos';
import {secureStorage} from './secureStorage';
import {createSpeech} from './speech';

export function createNativeServices(config: AppConfig): DeviceServices {
  return {
    config,
    storage: AsyncStorage,
    secureStorage,
    network: createNetwork(),
    crypto,
    authSession,
    appearance,
    clipboard: {copyText: text => Clipboard.setString(text)},
    haptics,
    permissions,
    filePicker,
    photos,
    fileStore,
    PdfViewer,
    createPushService: createSocketPushService,
    notifications: createNotifications(),
    microphone: createMicrophone(),
    speech: createSpeech(),
    keepAwake,
  };
}
