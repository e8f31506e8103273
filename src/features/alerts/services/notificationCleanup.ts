import type {Message} from '@core/api/generated';
import {conversationRemoved, getServerEventAction} from '@core/realtime/actions';
import {selectCurrentUser} from '@features/auth';
import type {StartListening} from '@store/types';

import {selectCachedUnreadAlerts, selectUnreadAlertCount} from '../state/alertsSlice';
import {selectVisibleSource} from './sources';

const messageUpdated = getServerEventAction('message:update');
const readPositionUpdated = getServerEventAction('read:update');
const threadUpdated = getServerEventAction('thread:update');

/** Equals the `deepLinkUrl` of the server's push for the message. */
function buildMessageLink({
  id,
  conversationId,
  parentId,
}: Pick<Message, 'id' | 'conversationId' | 'parentId'>): string {
  const threadPath = parentId ? `/threads/${parentId}` : '';
  return `outgate://conversations/${conversationId}${threadPath}?messageId=${id}`;
}

/** Clears a displayed notification once its source is read, deleted or no longer readable. */
export function registerNotificationCleanup(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectVisibleSource(state) !== selectVisibleSource(previousState),
    effect: async (_action, {getState, extra: {services}}) => {
      const source = selectVisibleSource(getState());
      if (!source || 'loadId' in source) {
        return;
      }
      const {conversationId, parentId} = source;
      await services.notifications.clearMessageList(conversationId, parentId);
      if (parentId) {
        const parentLink = buildMessageLink({id: parentId, conversationId, parentId: null});
        await services.notifications.clearLinks([parentLink]);
      }
    },
  });

  startListening({
    actionCreator: conversationRemoved,
    effect: ({payload}, {extra: {services}}) =>
      services.notifications.clearConversation(payload.conversationId),
  });

  startListening({
    actionCreator: messageUpdated,
    effect: async ({payload: message}, {extra: {services}}) => {
      if (message.deleted) {
        await services.notifications.clearLinks([buildMessageLink(message)]);
      }
    },
  });

  startListening({
    actionCreator: readPositionUpdated,
    effect: async ({payload}, {getState, extra: {services}}) => {
      if (payload.userId === selectCurrentUser(getState())?.id) {
        await services.notifications.clearMessageList(payload.conversationId, null);
      }
    },
  });

  startListening({
    actionCreator: threadUpdated,
    effect: async ({payload}, {extra: {services}}) => {
      if (!payload.hasUnread) {
        await services.notifications.clearMessageList(payload.conversationId, payload.parentId);
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectCachedUnreadAlerts(state) !== selectCachedUnreadAlerts(previousState),
    effect: async (_action, {getState, getOriginalState, extra: {services}}) => {
      const unreadUrls = selectCachedUnreadAlerts(getState()).map(alert => alert.deepLinkUrl);
      const clearedUrls = selectCachedUnreadAlerts(getOriginalState())
        .map(alert => alert.deepLinkUrl)
        .filter(url => !unreadUrls.includes(url));
      if (clearedUrls.length > 0) {
        await services.notifications.clearLinks(clearedUrls);
      }
      await services.notifications.setBadgeCount(selectUnreadAlertCount(getState()));
    },
  });
}
