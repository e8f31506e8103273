import {isAnyOf} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import {UNCACHED_QUERY} from '@core/api/baseApi';
import {coalesceSync} from '@core/api/coalesceSync';
import {api, type AlertReadRequest} from '@core/api/generated';
import {conversationRemoved, getServerEventAction, syncRequested} from '@core/realtime/actions';
import type {AppThunk, RootState, StartListening} from '@store/types';

import {
  alertsRead,
  alertsReceived,
  selectLatestPage,
  selectPendingReadIds,
  selectPendingSourceReads,
  sourceRead,
} from '../state/alertsSlice';

/** The server's limit for one request. */
const MAX_SOURCE_COUNT = 50;

const conversationUpdated = getServerEventAction('conversation:update');
const messageUpdated = getServerEventAction('message:update');

const isAlertChange = isAnyOf(
  syncRequested,
  alertsRead,
  sourceRead,
  conversationRemoved,
  getServerEventAction('alert:new'),
  getServerEventAction('alert:read'),
  api.endpoints.markAllAlertsRead.matchFulfilled,
);

/** Returns the reads that the server stored. */
function sendPendingReads(): AppThunk<Promise<AlertReadRequest | undefined>> {
  return async (dispatch, getState) => {
    const alertIds = selectPendingReadIds(getState());
    const sources = selectPendingSourceReads(getState()).slice(0, MAX_SOURCE_COUNT);
    if (alertIds.length + sources.length === 0) {
      return undefined;
    }
    const request = {alertReadRequest: {alertIds, sources}};
    const {error} = await dispatch(api.endpoints.markAlertsRead.initiate(request, {track: false}));
    return error ? undefined : request.alertReadRequest;
  };
}

/** Sends pending reads, then refetches the latest alerts. The next sync repeats what fails. */
export function syncAlerts(): AppThunk<Promise<void>> {
  return coalesceSync('alerts', async (dispatch, getState) => {
    const sentReads = await dispatch(sendPendingReads());
    const {data, error} = await dispatch(api.endpoints.listAlerts.initiate({}, UNCACHED_QUERY));
    if (data && !error) {
      const page = copyWithStructuralSharing(selectLatestPage(getState()), data);
      dispatch(alertsReceived({page, sentReads}));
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
