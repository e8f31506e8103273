import type {ComponentType} from 'react';

import type {AppConfig} from './AppConfig';
import type {AppearanceService} from './AppearanceService';
import type {AuthSessionService} from './AuthSessionService';
import type {ClipboardService} from './ClipboardService';
import type {CryptoService} from './CryptoService';
import type {FilePickerService} from './FilePickerService';
import type {FileStore} from './FileStore';
import type {HapticsService} from './HapticsService';
import type {KeepAwakeService} from './KeepAwakeService';
import type {KeyValueStorage} from './KeyValueStorage';
import type {MicrophoneService} from './MicrophoneService';
import type {NetworkService} from './NetworkService';
import type {NotificationService} from './NotificationService';
import type {PdfViewerProps} from './PdfViewerProps';
import type {PermissionService} from './PermissionService';
import type {PhotoService} from './PhotoService';
import type {PushService, PushSource} from './PushService';
import type {SpeechService} from './SpeechService';

/** Everything that the app needs from the device. The entry point passes an implementation. */
export interface DeviceServices {
  config: AppConfig;
  storage: KeyValueStorage;
  /** Keys may contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage;
  network: NetworkService;
  crypto: CryptoService;
  authSession: AuthSessionService;
  appearance: AppearanceService;
  clipboard: ClipboardService;
  haptics: HapticsService;
  permissions: PermissionService;
  filePicker: FilePickerService;
  photos: PhotoService;
  fileStore: FileStore;
  PdfViewer: ComponentType<PdfViewerProps>;
  createPushService(source: PushSource): PushService;
  notifications: NotificationService;
  microphone: MicrophoneService;
  speech: SpeechService;
  keepAwake: KeepAwakeService;
}
