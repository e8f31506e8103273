import type {PushMessage, PushService} from '@core/device/PushService';
import {getServerEventAction} from '@core/realtime/actions';
import {selectCurrentUser, selectToken} from '@features/auth';
import type {RootState, StartListening, StoreDependencies} from '@store/types';

import {selectCachedUnreadAlerts, selectUnreadAlertCount} from '../state/alertsSlice';
import {selectVisibleSource, showsPush} from './sources';

const readPositionUpdated = getServerEventAction('read:update');

function shouldDisplay(state: RootState, message: PushMessage): boolean {
  const source = selectVisibleSource(state);
  return message.userId === selectCurrentUser(state)?.id && !(source && showsPush(source, message));
}

function connectPushService(getState: () => RootState, {services, realtime}: StoreDependencies) {
  const pushService = services.createPushService(listener =>
    realtime.subscribe('push:message', payload => {
      const user = selectCurrentUser(getState());
      if (user) {
        listener({...payload, userId: user.id});
      }
    }),
  );
  pushService.onMessage(message => {
    if (shouldDisplay(getState(), message)) {
      services.notifications.displayNotification(message);
    }
  });
  return pushService;
}

/** Displays pushes while a user is signed in, and clears them once their source is read. */
export function registerPushListeners(startListening: StartListening): void {
  let pushService: PushService | undefined;

  startListening({
    predicate: (_action, state, previousState) => selectToken(state) !== selectToken(previousState),
    effect: (_action, {getState, extra}) => {
      pushService ??= connectPushService(getState, extra);
      const token = selectToken(getState());
      return token ? pushService.register(token) : pushService.unregister();
    },
  });

  startListening({
    actionCreator: readPositionUpdated,
    effect: async ({payload}, {getState, extra: {services}}) => {
      if (payload.userId === selectCurrentUser(getState())?.id) {
        await services.notifications.clearConversation(payload.conversationId);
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
