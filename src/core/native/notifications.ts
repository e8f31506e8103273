import notifee, {EventType, type Event, type Notification} from '@notifee/react-native';

import {createPressChannel} from '../device/createPressChannel';
import type {NotificationService} from '../device/NotificationService';
import {
  buildIdPrefix,
  buildListIdPrefix,
  buildNotification,
  getAndroidChannel,
} from './notificationContent';

async function cancelNotifications(isMatch: (id: string) => boolean): Promise<void> {
  const ids = (await notifee.getDisplayedNotifications()).flatMap(({id}) => id ?? []);
  await notifee.cancelDisplayedNotifications(ids.filter(isMatch));
}

/** Call it from the entry point: Android delivers a background press before any screen mounts. */
export function createNotifications(): NotificationService {
  const presses = createPressChannel();
  // A press that launches the app arrives both as an event and as the initial notification.
  const pressedDisplayIds = new Set<unknown>();

  function handlePress(notification: Notification | undefined): void {
    const {displayId, deepLinkUrl} = notification?.data ?? {};
    if (typeof deepLinkUrl === 'string' && !pressedDisplayIds.has(displayId)) {
      pressedDisplayIds.add(displayId);
      presses.emit(deepLinkUrl);
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async displayNotification(message) {
      await notifee.createChannel(getAndroidChannel(message.kind));
      await notifee.displayNotification(buildNotification(message));
    },

    subscribeToPresses(listener) {
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification), console.warn);
      return presses.subscribe(listener);
    },

    async clearConversation(conversationId) {
      await cancelNotifications(id => id.startsWith(buildIdPrefix(conversationId)));
    },

    async clearMessageList(conversationId, parentId) {
      await cancelNotifications(id => id.startsWith(buildListIdPrefix(conversationId, parentId)));
    },

    async clearLinks(deepLinkUrls) {
      await cancelNotifications(id => deepLinkUrls.some(url => id.endsWith(url)));
    },

    async clearAll() {
      await Promise.all([notifee.cancelDisplayedNotifications(), notifee.setBadgeCount(0)]);
    },

    setBadgeCount: count => notifee.setBadgeCount(count),
  };
}
