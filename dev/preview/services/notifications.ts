import {createPressChannel} from '@core/device/createPressChannel';
import {getThreadParentId} from '@core/device/getThreadParentId';
import type {NotificationService} from '@core/device/NotificationService';
import type {PushMessage} from '@core/device/PushService';

import {displayName} from '../../../app.json';
import {permissions} from './permissions';

const BANNER_DURATION_MS = 8_000;

function createBanner(message: PushMessage): HTMLButtonElement {
  const banner = document.createElement('button');
  banner.ariaLabel = `Notification: ${message.title}. ${message.body}`;
  banner.dataset.kind = message.kind;
  banner.dataset.conversationId = message.conversationId ?? '';
  banner.dataset.deepLinkUrl = message.deepLinkUrl;
  banner.append(
    Object.assign(document.createElement('strong'), {textContent: message.title}),
    Object.assign(document.createElement('span'), {textContent: message.body}),
  );
  return banner;
}

/** Draws the latest notification as a banner, and the icon badge in the tab's title. */
export function createNotifications(): NotificationService {
  const presses = createPressChannel();
  const region = Object.assign(document.createElement('aside'), {
    className: 'system-notifications',
    ariaLabel: 'System notifications',
    ariaLive: 'polite',
  });
  document.body.append(region);

  async function setBadgeCount(count: number): Promise<void> {
    document.title = count > 0 ? `(${count}) ${displayName}` : displayName;
  }

  return {
    async displayNotification(message) {
      if ((await permissions.checkPermission('notifications')) !== 'granted') {
        return;
      }
      const banner = createBanner(message);
      banner.addEventListener('click', () => {
        banner.remove();
        presses.emit(message.deepLinkUrl);
      });
      region.replaceChildren(banner);
      setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    },
    subscribeToPresses: presses.subscribe,
    async clearConversation(conversationId) {
      if (region.querySelector('button')?.dataset.conversationId === conversationId) {
        region.replaceChildren();
      }
    },
    async clearMessageList(conversationId, parentId) {
      const dataset = region.querySelector('button')?.dataset;
      if (
        dataset?.conversationId === conversationId &&
        getThreadParentId(dataset.deepLinkUrl ?? '') === parentId
      ) {
        region.replaceChildren();
      }
    },
    async clearLinks(deepLinkUrls) {
      if (deepLinkUrls.some(url => region.querySelector('button')?.dataset.deepLinkUrl === url)) {
        region.replaceChildren();
      }
    },
    async clearAll() {
      region.replaceChildren();
      await setBadgeCount(0);
    },
    setBadgeCount,
  };
}
