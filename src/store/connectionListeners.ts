import {isAnyOf} from '@reduxjs/toolkit';
import {Platform} from 'react-native';

import {api} from '@core/api/generated';
import {syncRequested} from '@core/realtime/actions';
import {
  foregroundChanged,
  networkChanged,
  selectIsConnected,
  selectIsNetworkOnline,
  socketStatusChanged,
} from '@core/realtime/connectionSlice';
import {selectIsSignedIn, sessionStarted, signedOut} from '@features/auth';

import type {StartListening} from './types';

/** Long enough to finish a send, and shorter than the time until iOS suspends the app. */
export const BACKGROUND_DISCONNECT_DELAY_MS = 1_000;

/** Keeps the socket open while a user is signed in, and requests a sync after each interruption. */
export function registerConnectionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, signedOut, networkChanged, foregroundChanged),
    effect: (_action, {dispatch, getState, extra: {realtime}}) => {
      const state = getState();
      if (!selectIsSignedIn(state) || !selectIsNetworkOnline(state)) {
        realtime.disconnect();
      } else if (!selectIsConnected(state)) {
        dispatch(socketStatusChanged('connecting'));
        realtime.connect();
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsConnected(state) && !selectIsConnected(previousState),
    effect: (_action, {dispatch}) => {
      dispatch(syncRequested({reason: 'connect'}));
      // Refetches the queries of mounted screens.
      dispatch(api.internalActions.onOnline());
    },
  });

  startListening({
    actionCreator: foregroundChanged,
    effect: ({payload: isForeground}, {dispatch, getState}) => {
      if (isForeground && selectIsConnected(getState())) {
        dispatch(syncRequested({reason: 'foreground'}));
      }
    },
  });

  // iOS leaves a suspended app's socket half-open. Until its heartbeat timeout, the server would
  // skip escalation emails, and the resumed app would send into a dead connection.
  startListening({
    actionCreator: foregroundChanged,
    effect: async ({payload: isForeground}, {cancelActiveListeners, delay, dispatch, extra}) => {
      cancelActiveListeners();
      if (Platform.OS === 'ios' && !isForeground) {
        await delay(BACKGROUND_DISCONNECT_DELAY_MS);
        extra.realtime.disconnect();
        // Hides the offline banner, which would flash when the app resumes.
        dispatch(socketStatusChanged('connecting'));
      }
    },
  });
}
