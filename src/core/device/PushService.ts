import type {ServerEvents} from '../realtime/events';
import type {Unsubscribe} from './createEmitter';

export type PushMessage = ServerEvents['push:message'];

/** Subscribes to the `push:message` socket event. */
export type PushSource = (listener: (message: PushMessage) => void) => Unsubscribe;

export interface PushService {
  /** Starts delivery for the session that `token` identifies. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
