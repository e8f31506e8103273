import type {StartListening} from '@store/types';

import {alertsRead, selectCachedUnreadAlerts, selectLatestPage} from '../state/alertsSlice';
import {registerAlertSyncListener} from './alertSync';
import {registerPushListeners} from './pushListeners';
import {selectVisibleSource, showsAlert} from './sources';

function registerSourceListeners(startListening: StartListening): void {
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

  startListening({
    predicate: (_action, state, previousState) =>
      selectVisibleSource(state) !== selectVisibleSource(previousState),
    effect: async (_action, {getState, extra: {services}}) => {
      const source = selectVisibleSource(getState());
      if (source && 'conversationId' in source) {
        await services.notifications.clearConversation(source.conversationId);
      }
    },
  });
}

export function registerAlertListeners(startListening: StartListening): void {
  registerAlertSyncListener(startListening);
  registerPushListeners(startListening);
  registerSourceListeners(startListening);
}
