import type {StartListening} from '@store/types';

import {
  alertsRead,
  selectCachedUnreadAlerts,
  selectLatestPage,
  selectUncachedUnreadUntil,
  sourceRead,
} from '../state/alertsSlice';
import {registerAlertSyncListener} from './alertSync';
import {registerNotificationCleanup} from './notificationCleanup';
import {registerPushListeners} from './pushListeners';
import {getSourceId, selectVisibleSource, showsAlert} from './sources';
import {registerThreadReadListener} from './threadReads';

/** Marks the cached alerts of the visible screen as read. */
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

/** Has the server mark those alerts of the visible screen that are too old to be cached. */
function registerSourceReadListener(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectVisibleSource(state) !== selectVisibleSource(previousState) ||
      selectUncachedUnreadUntil(state) !== selectUncachedUnreadUntil(previousState),
    effect: (_action, {dispatch, getState}) => {
      const source = selectVisibleSource(getState());
      const createdUntil = selectUncachedUnreadUntil(getState());
      if (source && createdUntil) {
        dispatch(sourceRead({sourceId: getSourceId(source), createdUntil}));
      }
    },
  });
}

export function registerAlertListeners(startListening: StartListening): void {
  registerAlertSyncListener(startListening);
  registerPushListeners(startListening);
  registerNotificationCleanup(startListening);
  registerAlertReadListener(startListening);
  registerSourceReadListener(startListening);
  registerThreadReadListener(startListening);
}
