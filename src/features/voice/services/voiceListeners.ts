import {getServerEventAction} from '@core/realtime/actions';
import {foregroundChanged} from '@core/realtime/connectionSlice';
import type {AppThunk, StartListening} from '@store/types';

import {
  microphoneOpened,
  selectActiveSession,
  sessionRequested,
  speechFinished,
  speechQueued,
} from '../state/voiceSlice';
import {registerConnectionListeners} from './connectionListeners';
import {NOISE_NOTICE, SPOKEN_CLOSE_NOTICES} from './notices';
import {endSession, sendAudio} from './sessionCommands';
import {formatForSpeech} from './spokenText';

/** The microphone's buffer still holds the end of the speech when the engine reports it done. */
export const ECHO_DELAY_MS = 250;
const NOISE_NOTICE_INTERVAL_MS = 60_000;

/** No audio is sent until the speech has ended. */
function speakText(text: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    dispatch(speechQueued());
    await services.speech.speakText(formatForSpeech(text));
    setTimeout(() => dispatch(speechFinished()), ECHO_DELAY_MS);
  };
}

export function registerVoiceListeners(startListening: StartListening): void {
  registerConnectionListeners(startListening);

  startListening({
    actionCreator: sessionRequested,
    effect: async (_action, {condition, dispatch, extra: {services}, getState}) => {
      const allowSleep = services.keepAwake.keepScreenAwake();
      // The previous session's close notice would be recognized as a request.
      services.speech.stopSpeaking();
      services.microphone
        .startCapture(chunk => dispatch(sendAudio(chunk)))
        .then(
          () => dispatch(microphoneOpened()),
          () => dispatch(endSession('microphone_unavailable')),
        );

      await condition((_nextAction, state) => !selectActiveSession(state));
      allowSleep();
      await Promise.all([services.microphone.stopCapture(), services.speech.stopSpeaking()]);

      const {closeReason} = getState().voice;
      const notice = closeReason && SPOKEN_CLOSE_NOTICES[closeReason];
      if (notice) {
        services.speech.speakText(notice);
      }
    },
  });

  startListening({
    predicate: action => foregroundChanged.match(action) && !action.payload,
    effect: (_action, {dispatch}) => dispatch(endSession('backgrounded')),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.voice.hasBeenLive && !previousState.voice.hasBeenLive,
    effect: (_action, {extra: {services}}) => services.haptics.playFeedback('success'),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.voice.entries !== previousState.voice.entries && selectActiveSession(state) !== null,
    effect: (_action, {dispatch, getOriginalState, getState}) => {
      getState()
        .voice.entries.slice(getOriginalState().voice.entries.length)
        .filter(entry => entry.speaker === 'operator')
        .forEach(entry => dispatch(speakText(entry.text)));
    },
  });

  startListening({
    predicate: (action, state) =>
      getServerEventAction('voice:noise').match(action) && selectActiveSession(state) !== null,
    effect: async (_action, {delay, dispatch, subscribe, unsubscribe}) => {
      unsubscribe();
      dispatch(speakText(NOISE_NOTICE.title));
      await delay(NOISE_NOTICE_INTERVAL_MS);
      subscribe();
    },
  });
}
