import type {Unsubscribe} from './createEmitter';

export interface PushMessage {
  title: string;
  body: string;
  deepLinkUrl: string;
  kind: 'message' | 'mention' | 'customer_reply' | 'load_at_risk' | 'escalation';
  conversationId: string | null;
  /** The recipient. */
  userId: string;
}

/** Subscribes to the `push:message` socket event. */
export type PushSource = (listener: (message: PushMessage) => void) => Unsubscribe;

export interface PushService {
  /** Starts delivery for the session that `token` identifies. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
