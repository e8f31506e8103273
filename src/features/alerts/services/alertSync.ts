import {isAnyOf} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import {UNCACHED_QUERY} from '@core/api/baseApi';
import {coalesceSync} from '@core/api/coalesceSync';
import {api} from '@core/api/generated';
import {conversationRemoved, getServerEventAction, syncRequested} from '@core/realtime/actions';
import type {AppThunk, RootState, StartListening} from '@store/types';

import {
  alertsRead,
  alertsReceived,
  selectLatestPage,
  selectPendingReadIds,
} from '../state/alertsSlice';

const conversationUpdated = getServerEventAction('conversation:update');
const messageUpdated = getServerEventAction('message:update');

const isAlertChange = isAnyOf(
  syncRequested,
  alertsRead,
  conversationRemoved,
  getServerEventAction('alert:new'),
  getServerEventAction('alert:read'),
  api.endpoints.markAllAlertsRead.matchFulfilled,
);

/** Returns whether the server stored the reads. */
function sendReads(alertIds: string[]): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const request = {alertReadRequest: {alertIds}};
    const {error} = await dispatch(api.endpoints.markAlertsRead.initiate(request, {track: false}));
    return !error;
  };
}

/** Sends pending reads, then refetches the latest alerts. The next sync repeats what fails. */
export function syncAlerts(): AppThunk<Promise<void>> {
  return coalesceSync('alerts', async (dispatch, getState) => {
    const pendingIds = selectPendingReadIds(getState());
    const wereReadsSent = pendingIds.length > 0 && (await dispatch(sendReads(pendingIds)));
    const {data, error} = await dispatch(api.endpoints.listAlerts.initiate({}, UNCACHED_QUERY));
    if (data && !error) {
      const page = copyWithStructuralSharing(selectLatestPage(getState()), data);
      dispatch(alertsReceived({page, sentReadIds: wereReadsSent ? pendingIds : []}));
    }
  });
}

/** An alert follows its message's text, state and readers. */
function changesCachedSource(action: unknown, state: RootState): boolean {
  const alerts = selectLatestPage(state)?.items ?? [];
  if (messageUpdated.match(action)) {
    return alerts.some(alert => alert.refId === action.payload.id);
  }
  return (
    conversationUpdated.match(action) &&
    alerts.some(alert => alert.conversationId === action.payload.conversationId)
  );
}

export function registerAlertSyncListener(startListening: StartListening): void {
  startListening({
    predicate: (action, state) => changesCachedSource(action, state) || isAlertChange(action),
    effect: (_action, {dispatch}) => dispatch(syncAlerts()),
  });
}
