import {createSelector, createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import {api, type Alert, type AlertPage, type PushKind} from '@core/api/generated';
import {conversationRemoved} from '@core/realtime/actions';
import {signedOut} from '@features/auth';
import type {PersistOptions} from '@store/persistSlice';

import type {AlertSource} from '../types';

interface AlertsState {
  /** The newest alerts of every kind. Null until fetched. */
  latestPage: AlertPage | null;
  /** Alerts read on this device, until `latestPage` reflects it. */
  pendingReadIds: string[];
  /** Null until fetched. */
  silencedKinds: PushKind[] | null;
  focusedSource: AlertSource | null;
}

const initialState: AlertsState = {
  latestPage: null,
  pendingReadIds: [],
  silencedKinds: null,
  focusedSource: null,
};

export const ALERTS_PERSISTENCE: PersistOptions<AlertsState> = {
  key: 'alerts',
  version: 1,
  whitelist: ['latestPage', 'pendingReadIds', 'silencedKinds'],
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
    alertsReceived(state, {payload}: PayloadAction<{page: AlertPage; sentReadIds: string[]}>) {
      state.latestPage = payload.page;
      state.pendingReadIds = state.pendingReadIds.filter(id => !payload.sentReadIds.includes(id));
    },
    alertsRead(state, {payload: alertIds}: PayloadAction<string[]>) {
      state.pendingReadIds = [...new Set([...state.pendingReadIds, ...alertIds])];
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
    selectSilencedKinds: state => state.silencedKinds,
  },
});

export const alertsReducer = alertsSlice.reducer;

export const {alertsRead, alertsReceived, sourceBlurred, sourceFocused} = alertsSlice.actions;

export const {selectFocusedSource, selectLatestPage, selectPendingReadIds, selectSilencedKinds} =
  alertsSlice.selectors;

export const selectCachedUnreadAlerts = createSelector(
  [selectLatestPage, selectPendingReadIds],
  (page, pendingIds): Alert[] =>
    page?.items.filter(alert => !alert.read && !pendingIds.includes(alert.id)) ?? [],
);

/** Includes unread alerts that are too old to be cached. */
export const selectUnreadAlertCount = createSelector(
  [selectLatestPage, selectPendingReadIds],
  (page, pendingIds) => {
    const isCounted = (id: string) => !page?.items.some(alert => alert.id === id && alert.read);
    return Math.max((page?.unreadCount ?? 0) - pendingIds.filter(isCounted).length, 0);
  },
);
