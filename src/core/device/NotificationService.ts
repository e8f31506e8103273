import type {Unsubscribe} from './createEmitter';
import type {PushMessage} from './PushService';

export interface NotificationService {
  /** Displays nothing without the `notifications` permission. */
  displayNotification(message: PushMessage): Promise<void>;
  /**
   * Supports one listener. A press made while there is none, such as the press that launched
   * the app, is delivered once to the next listener.
   */
  subscribeToPresses(listener: (deepLinkUrl: string) => void): Unsubscribe;
  /** Removes the notifications of a conversation and of all its threads. */
  clearConversation(conversationId: string): Promise<void>;
  /** Removes the notifications of one thread's replies, or with null, of the top-level messages. */
  clearMessageList(conversationId: string, parentId: string | null): Promise<void>;
  /** Removes the notifications that open one of `deepLinkUrls`. */
  clearLinks(deepLinkUrls: string[]): Promise<void>;
  /** Removes every notification and the icon badge. */
  clearAll(): Promise<void>;
  /** Android launchers ignore `count` and derive the badge from the displayed notifications. */
  setBadgeCount(count: number): Promise<void>;
}
