import {jwtDecode} from 'jwt-decode';

import {createEmitter, type Unsubscribe} from '@core/device/createEmitter';
import {createSocketPushService} from '@core/device/createSocketPushService';
import type {PushMessage, PushService, PushSource} from '@core/device/PushService';

/** Delivers the server's push messages, and test alerts addressed to the signed-in user. */
export class FakePushService implements PushService {
  private readonly socketPushService: PushService;
  private readonly testAlerts = createEmitter<PushMessage>();
  private token: string | null = null;

  constructor(source: PushSource) {
    this.socketPushService = createSocketPushService(source);
  }

  register(token: string): Promise<void> {
    this.token = token;
    return this.socketPushService.register(token);
  }

  unregister(): Promise<void> {
    this.token = null;
    return this.socketPushService.unregister();
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    const unsubscribeFromSocket = this.socketPushService.onMessage(listener);
    const unsubscribeFromTestAlerts = this.testAlerts.subscribe(listener);
    return () => {
      unsubscribeFromSocket();
      unsubscribeFromTestAlerts();
    };
  }

  /** Emits nothing while no session is registered. */
  emitTestAlert(kind: PushMessage['kind'] = 'escalation'): void {
    if (!this.token) {
      return;
    }
    this.testAlerts.emit({
      title: `Test ${kind.replaceAll('_', ' ')}`,
      body: 'Tap to open your alerts.',
      deepLinkUrl: 'outgate://alerts',
      kind,
      conversationId: null,
      isOperatorAnswer: false,
      userId: jwtDecode<{sub: string}>(this.token).sub,
    });
  }
}
