import {createPressChannel} from '@core/device/createPressChannel';
import {getThreadParentId} from '@core/device/getThreadParentId';
import type {NotificationService} from '@core/device/NotificationService';
import type {PushMessage} from '@core/device/PushService';

export interface FakeNotifications extends NotificationService {
  displayedMessages: PushMessage[];
  badgeCount: number;
  emitPress(deepLinkUrl: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const presses = createPressChannel();

  const fake: FakeNotifications = {
    displayedMessages: [],
    badgeCount: 0,
    emitPress: presses.emit,
    subscribeToPresses: presses.subscribe,
    async displayNotification(message) {
      fake.displayedMessages.push(message);
    },
    async clearConversation(conversationId) {
      fake.displayedMessages = fake.displayedMessages.filter(
        message => message.conversationId !== conversationId,
      );
    },
    async clearMessageList(conversationId, parentId) {
      fake.displayedMessages = fake.displayedMessages.filter(
        message =>
          message.conversationId !== conversationId ||
          getThreadParentId(message.deepLinkUrl) !== parentId,
      );
    },
    async clearLinks(deepLinkUrls) {
      fake.displayedMessages = fake.displayedMessages.filter(
        message => !deepLinkUrls.includes(message.deepLinkUrl),
      );
    },
    async clearAll() {
      fake.displayedMessages = [];
      fake.badgeCount = 0;
    },
    async setBadgeCount(count) {
      fake.badgeCount = count;
    },
  };
  return fake;
}
