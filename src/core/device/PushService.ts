import type {ServerEvents} from '../realtime/events';
import type {Unsubscribe} from './createEmitter';

/** `userId` is the recipient. The socket event omits it, because all recipients share one event. */
export type PushMessage = ServerEvents['push:message'] & {userId: string};

/** Subscribes to the `push:message` socket event. */
export type PushSource = (listener: (message: PushMessage) => void) => Unsubscribe;

export interface PushService {
  /** Starts delivery for the session that `token` identifies. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
