import type {PushMessage, PushService} from '@core/device/PushService';
import {selectCurrentUser, selectToken} from '@features/auth';
import type {RootState, StartListening, StoreDependencies} from '@store/types';

import {selectVisibleSource, showsPush} from './sources';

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

/** Displays pushes while a user is signed in. */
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
}
