import type {PushService, PushSource} from './PushService';

/** Receives over the app's socket. The socket is already authenticated, so no token is sent. */
export function createSocketPushService(source: PushSource): PushService {
  let isRegistered = false;

  return {
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
    onMessage(listener) {
      return source(message => {
        if (isRegistered) {
          listener(message);
        }
      });
    },
  };
}
