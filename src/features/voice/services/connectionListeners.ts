import {isAnyOf} from '@reduxjs/toolkit';

import {getServerEventAction, syncRequested} from '@core/realtime/actions';
import {selectIsNetworkOnline} from '@core/realtime/connectionSlice';
import type {StartListening} from '@store/types';

import {heartbeatMissed, microphoneOpened, selectActiveSession} from '../state/voiceSlice';
import {endSession, syncSession} from './sessionCommands';

/** A drop of 10 seconds, which the last heartbeat precedes by up to 1 second. */
export const HEARTBEAT_TIMEOUT_MS = 11_000;
const RECONNECT_INTERVAL_MS = 3_000;
const RECONNECT_ATTEMPT_COUNT = Math.floor(HEARTBEAT_TIMEOUT_MS / RECONNECT_INTERVAL_MS);

const eventRefused = getServerEventAction('event:error');
const heartbeatReceived = getServerEventAction('voice:heartbeat');

export function registerConnectionListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(microphoneOpened, syncRequested),
    effect: (_action, {dispatch}) => dispatch(syncSession()),
  });

  startListening({
    actionCreator: eventRefused,
    effect: ({payload}, {dispatch}) => {
      // After it refuses a repeated `voice:start`, the server still runs the session.
      if (payload.event === 'voice:start') {
        dispatch(endSession('refused'));
      }
    },
  });

  startListening({
    actionCreator: heartbeatReceived,
    effect: ({payload}, {dispatch, extra, getState}) => {
      extra.realtime.emitEvent('voice:heartbeat', {sessionId: payload.sessionId});
      // State and transcript events travel through Redis, which can lose them.
      const {entries, isRecognizerReady} = getState().voice;
      if (payload.entryCount > entries.length || payload.isReady !== isRecognizerReady) {
        dispatch(syncSession());
      }
    },
  });

  startListening({
    matcher: isAnyOf(microphoneOpened, heartbeatReceived, getServerEventAction('voice:state')),
    effect: async (_action, {cancelActiveListeners, delay, dispatch, extra, getState}) => {
      cancelActiveListeners();
      const session = selectActiveSession(getState());
      const isStillActive = () => session !== null && selectActiveSession(getState()) === session;

      for (let attempt = 0; attempt < RECONNECT_ATTEMPT_COUNT; attempt++) {
        await delay(RECONNECT_INTERVAL_MS);
        if (!isStillActive()) {
          return;
        }
        dispatch(heartbeatMissed());
        if (selectIsNetworkOnline(getState())) {
          // The socket's own backoff can outlast the timeout.
          extra.realtime.connect();
        }
      }
      await delay(HEARTBEAT_TIMEOUT_MS % RECONNECT_INTERVAL_MS);
      if (isStillActive()) {
        dispatch(endSession('connection_lost'));
      }
    },
  });
}
