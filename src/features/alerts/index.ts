export {AlertsButton} from './components/AlertsButton';
export {NotificationPermissionBanner} from './components/NotificationPermissionBanner';
export {NotificationSwitches} from './components/NotificationSwitches';
export {RecentTime} from './components/RecentTime';
export {useLoadAlertSource, useMessageAlertSource} from './hooks/useAlertSource';
export {AlertsScreen} from './screens/AlertsScreen';
export {ALERT_APPEARANCES, ESCALATION_APPEARANCES} from './services/alertLabels';
export {registerAlertListeners} from './services/alertListeners';
export {syncAlerts} from './services/alertSync';
export {ALERTS_PERSISTENCE, alertsReducer} from './state/alertsSlice';
export {
  selectUnreadReplyCount,
  selectUnreadThreads,
  threadRead,
  THREADS_PERSISTENCE,
  threadsReducer,
} from './state/threadsSlice';
