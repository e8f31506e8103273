import type {StartListening} from '@store/types';

import {alertsRead, selectCachedUnreadAlerts, selectLatestPage} from '../state/alertsSlice';
import {registerAlertSyncListener} from './alertSync';
import {registerNotificationCleanup} from './notificationCleanup';
import {registerPushListeners} from './pushListeners';
import {selectVisibleSource, showsAlert} from './sources';

/** Marks the alerts of the visible screen as read. */
function registerAlertReadListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectVisibleSource(state) !== selectVisibleSource(previousState) ||
      selectLatestPage(state) !== selectLatestPage(previousState),
    effect: (_action, {dispatch, getState}) => {
      const source = selectVisibleSource(getState());
      const visibleAlerts = selectCachedUnreadAlerts(getState()).filter(
        alert => source && showsAlert(source, alert),
      );
      if (visibleAlerts.length > 0) {
        dispatch(alertsRead(visibleAlerts.map(alert => alert.id)));
      }
    },
  });
}

export function registerAlertListeners(startListening: StartListening): void {
  registerAlertSyncListener(startListening);
  registerPushListeners(startListening);
  registerNotificationCleanup(startListening);
  registerAlertReadListener(startListening);
}
