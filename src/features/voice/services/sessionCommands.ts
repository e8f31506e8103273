import {selectIsNetworkOnline} from '@core/realtime/connectionSlice';
import type {AppThunk} from '@store/types';

import {
  levelMeasured,
  muteChanged,
  selectActiveSession,
  selectIsListening,
  sessionCleared,
  sessionClosed,
  sessionRequested,
  startSent,
} from '../state/voiceSlice';
import type {CloseReason} from '../types';
import {computeAudioLevel} from './audioLevel';

/** Requires the microphone permission. */
export function startSession(conversationId: string): AppThunk {
  return (dispatch, getState, {services}) => {
    if (selectActiveSession(getState())) {
      return;
    }
    if (selectIsNetworkOnline(getState())) {
      const sessionId = services.crypto.createUuid();
      dispatch(sessionRequested({sessionId, conversationId, startTimeMs: Date.now()}));
    } else {
      dispatch(sessionCleared());
      dispatch(sessionClosed('offline'));
    }
  };
}

/** The server starts or resumes the session, and answers with its state and transcript. */
export function syncSession(): AppThunk {
  return (dispatch, getState, {realtime}) => {
    const session = selectActiveSession(getState());
    const {isMicrophoneOpen, isMuted} = getState().voice;
    if (session && isMicrophoneOpen) {
      const {sessionId, conversationId} = session;
      if (realtime.emitEvent('voice:start', {sessionId, conversationId, muted: isMuted})) {
        dispatch(startSent());
      }
    }
  };
}

export function sendAudio(pcmBase64: string): AppThunk {
  return (dispatch, getState, {realtime}) => {
    const session = selectActiveSession(getState());
    if (session && selectIsListening(getState())) {
      realtime.emitEvent('voice:audio', {sessionId: session.sessionId, pcmBase64});
      dispatch(levelMeasured(computeAudioLevel(pcmBase64)));
    }
  };
}

export function setMuted(muted: boolean): AppThunk {
  return (dispatch, getState, {realtime}) => {
    const session = selectActiveSession(getState());
    if (session) {
      dispatch(muteChanged(muted));
      realtime.emitEvent('voice:mute', {sessionId: session.sessionId, muted});
    }
  };
}

/** Without a connection, the server closes the session and saves its transcript after a timeout. */
export function endSession(reason: CloseReason): AppThunk {
  return (dispatch, getState, {realtime}) => {
    const session = selectActiveSession(getState());
    if (session) {
      const isConnectionLost = reason === 'connection_lost';
      realtime.emitEvent('voice:end', {sessionId: session.sessionId, isConnectionLost});
      dispatch(sessionClosed(reason));
    }
  };
}
