import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiErrorCode} from '@core/api/ApiError';
import {getServerEventAction} from '@core/realtime/actions';
import {socketStatusChanged} from '@core/realtime/connectionSlice';
import {signedOut} from '@features/auth';

import type {CloseReason, TranscriptEntry, VoiceSession} from '../types';

const LEVEL_COUNT = 7;
const END_REASONS: CloseReason[] = ['user_request', 'time_limit', 'replaced', 'backgrounded'];

interface VoiceState {
  /** Null until the screen starts a session, and after it is left. */
  session: {sessionId: string; conversationId: string; startTimeMs: number} | null;
  closeReason: CloseReason | null;
  /** Why the server refused the session. */
  errorCode: ApiErrorCode | null;
  hasBeenLive: boolean;
  isMicrophoneOpen: boolean;
  /** Whether the current socket has sent `voice:start`. The server buffers audio from then on. */
  isStartSent: boolean;
  isRecognizerReady: boolean;
  isHeartbeatLate: boolean;
  isMuted: boolean;
  isTooNoisy: boolean;
  pendingSpeechCount: number;
  entries: TranscriptEntry[];
  partialText: string;
  /** Recent microphone levels from 0 to 1, newest first. */
  levels: number[];
}

const initialState: VoiceState = {
  session: null,
  closeReason: null,
  errorCode: null,
  hasBeenLive: false,
  isMicrophoneOpen: false,
  isStartSent: false,
  isRecognizerReady: false,
  isHeartbeatLate: false,
  isMuted: false,
  isTooNoisy: false,
  pendingSpeechCount: 0,
  entries: [],
  partialText: '',
  levels: Array(LEVEL_COUNT).fill(0),
};

function getActiveSession(state: VoiceState) {
  return state.closeReason ? null : state.session;
}

function getStatus(state: VoiceState): VoiceSession['state'] {
  if (state.closeReason) {
    return END_REASONS.includes(state.closeReason) ? 'ended' : 'failed';
  }
  if (!state.isRecognizerReady || state.isHeartbeatLate) {
    return 'connecting';
  }
  return state.isMuted ? 'muted' : 'live';
}

/** Ignores a repeated entry, and one that follows a gap. */
function appendEntry(state: VoiceState, entry: TranscriptEntry): void {
  if (entry.index === state.entries.length) {
    state.entries.push(entry);
    state.partialText = '';
  }
}

const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    sessionRequested: (_state, {payload}: PayloadAction<NonNullable<VoiceState['session']>>) => ({
      ...initialState,
      session: payload,
    }),
    sessionClosed(state, {payload}: PayloadAction<CloseReason>) {
      state.closeReason ??= payload;
    },
    sessionCleared: () => initialState,
    microphoneOpened(state) {
      state.isMicrophoneOpen = true;
    },
    startSent(state) {
      state.isStartSent = true;
    },
    heartbeatMissed(state) {
      state.isHeartbeatLate = true;
    },
    muteChanged(state, {payload}: PayloadAction<boolean>) {
      state.isMuted = payload;
      state.levels = initialState.levels;
    },
    levelMeasured(state, {payload}: PayloadAction<number>) {
      state.levels = [payload, ...state.levels.slice(0, -1)];
    },
    speechQueued(state) {
      state.pendingSpeechCount += 1;
      state.levels = initialState.levels;
    },
    speechFinished(state) {
      // Speech that an earlier session queued can finish after the count was reset.
      state.pendingSpeechCount = Math.max(state.pendingSpeechCount - 1, 0);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(socketStatusChanged, state => {
        state.isStartSent = false;
        state.isRecognizerReady = false;
        state.partialText = '';
        state.levels = initialState.levels;
      })
      .addCase(getServerEventAction('voice:state'), (state, {payload}) => {
        if (payload.id === getActiveSession(state)?.sessionId) {
          state.closeReason = payload.endReason;
          payload.transcript.forEach(entry => appendEntry(state, entry));
          state.isRecognizerReady = payload.state === 'live' || payload.state === 'muted';
          state.hasBeenLive ||= state.isRecognizerReady;
        }
      })
      .addCase(getServerEventAction('voice:transcript'), (state, {payload}) => {
        if (payload.sessionId !== state.session?.sessionId) {
          return;
        }
        if (payload.isFinal) {
          appendEntry(state, payload);
        } else {
          state.partialText = payload.text;
          state.isTooNoisy = false;
        }
      })
      .addCase(getServerEventAction('voice:heartbeat'), state => {
        state.isHeartbeatLate = false;
      })
      .addCase(getServerEventAction('voice:noise'), state => {
        state.isTooNoisy = true;
      })
      .addCase(getServerEventAction('event:error'), (state, {payload}) => {
        if (payload.event === 'voice:start' && getActiveSession(state)) {
          state.errorCode = payload.error.code;
        }
      }),
  selectors: {
    selectActiveSession: getActiveSession,
    selectStatus: getStatus,
    selectIsSpeaking: state => state.pendingSpeechCount > 0,
    selectIsListening: state =>
      state.isStartSent && !state.isMuted && state.pendingSpeechCount === 0,
  },
});

export const voiceReducer = voiceSlice.reducer;

export const {
  heartbeatMissed,
  levelMeasured,
  microphoneOpened,
  muteChanged,
  sessionCleared,
  sessionClosed,
  sessionRequested,
  speechFinished,
  speechQueued,
  startSent,
} = voiceSlice.actions;

export const {selectActiveSession, selectIsListening, selectIsSpeaking, selectStatus} =
  voiceSlice.selectors;
