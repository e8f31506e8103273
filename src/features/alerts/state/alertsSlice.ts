import {createSelector, createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {
  api,
  type Alert,
  type AlertPage,
  type AlertReadRequest,
  type PushKind,
  type SourceReadRequest,
} from '@core/api/generated';
import {conversationRemoved} from '@core/realtime/actions';
import {signedOut} from '@features/auth';
import type {PersistOptions} from '@store/persistSlice';

import type {AlertSource} from '../types';

interface AlertsState {
  /** The newest alerts of every kind. Null until fetched. */
  latestPage: AlertPage | null;
  /** Alerts read on this device, until `latestPage` reflects it. */
  pendingReadIds: string[];
  /** Reads of uncached alerts, until the server has stored them. */
  pendingSourceReads: SourceReadRequest[];
  /** Null until fetched. */
  silencedKinds: PushKind[] | null;
  focusedSource: AlertSource | null;
}

const initialState: AlertsState = {
  latestPage: null,
  pendingReadIds: [],
  pendingSourceReads: [],
  silencedKinds: null,
  focusedSource: null,
};

export const ALERTS_PERSISTENCE: PersistOptions<AlertsState> = {
  key: 'alerts',
  version: 2,
  migrations: {2: state => state && {...state, pendingSourceReads: []}},
  whitelist: ['latestPage', 'pendingReadIds', 'pendingSourceReads', 'silencedKinds'],
};

const isSwitchesResponse = isAnyOf(
  api.endpoints.getNotificationSwitches.matchFulfilled,
  api.endpoints.setNotificationSwitch.matchFulfilled,
);

function removeConversationAlerts(page: AlertPage, conversationId: string): void {
  const removedAlerts = page.items.filter(alert => alert.conversationId === conversationId);
  page.unreadCount -= removedAlerts.filter(alert => !alert.read).length;
  page.items = page.items.filter(alert => !removedAlerts.includes(alert));
}

const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsReceived(
      state,
      {payload}: PayloadAction<{page: AlertPage; sentReads?: AlertReadRequest}>,
    ) {
      const {alertIds = [], sources = []} = payload.sentReads ?? {};
      state.latestPage = payload.page;
      state.pendingReadIds = state.pendingReadIds.filter(id => !alertIds.includes(id));
      state.pendingSourceReads = state.pendingSourceReads.filter(
        read => !sources.some(sentRead => shallowEqual(sentRead, read)),
      );
    },
    alertsRead(state, {payload: alertIds}: PayloadAction<string[]>) {
      state.pendingReadIds = [...new Set([...state.pendingReadIds, ...alertIds])];
    },
    sourceRead(state, {payload}: PayloadAction<SourceReadRequest>) {
      const others = state.pendingSourceReads.filter(read => read.sourceId !== payload.sourceId);
      state.pendingSourceReads = [...others, payload];
    },
    sourceFocused(state, action: PayloadAction<AlertSource>) {
      state.focusedSource = action.payload;
    },
    sourceBlurred(state, action: PayloadAction<AlertSource>) {
      // A closing screen can unmount after the next one has gained focus.
      if (shallowEqual(state.focusedSource, action.payload)) {
        state.focusedSource = null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(conversationRemoved, ({latestPage}, {payload}) => {
        if (latestPage) {
          removeConversationAlerts(latestPage, payload.conversationId);
        }
      })
      .addMatcher(isSwitchesResponse, (state, {payload}) => {
        state.silencedKinds = payload.silencedKinds;
      }),
  selectors: {
    selectFocusedSource: state => state.focusedSource,
    selectLatestPage: state => state.latestPage,
    selectPendingReadIds: state => state.pendingReadIds,
    selectPendingSourceReads: state => state.pendingSourceReads,
    selectSilencedKinds: state => state.silencedKinds,
  },
});

export const alertsReducer = alertsSlice.reducer;

export const {alertsRead, alertsReceived, sourceBlurred, sourceFocused, sourceRead} =
  alertsSlice.actions;

export const {
  selectFocusedSource,
  selectLatestPage,
  selectPendingReadIds,
  selectPendingSourceReads,
  selectSilencedKinds,
} = alertsSlice.selectors;

export const selectCachedUnreadAlerts = createSelector(
  [selectLatestPage, selectPendingReadIds],
  (page, pendingIds): Alert[] =>
    page?.items.filter(alert => !alert.read && !pendingIds.includes(alert.id)) ?? [],
);

/** Returns the time of the oldest cached alert, if an older alert is unread. */
export const selectUncachedUnreadUntil = createSelector([selectLatestPage], page =>
  page && page.unreadCount > page.items.filter(alert => !alert.read).length
    ? page.items.at(-1)?.createdAt
    : undefined,
);

/** Includes unread alerts that are too old to be cached. */
export const selectUnreadAlertCount = createSelector(
  [selectLatestPage, selectPendingReadIds],
  (page, pendingIds) => {
    const isCounted = (id: string) => !page?.items.some(alert => alert.id === id && alert.read);
    return Math.max((page?.unreadCount ?? 0) - pendingIds.filter(isCounted).length, 0);
  },
);
