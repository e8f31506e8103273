import {getErrorMessage} from '@core/api/errorMessages';
import type {RootState} from '@store/types';

import type {CloseReason} from '../types';

export const NOISE_NOTICE = {
  title: 'It’s too noisy to hear you well.',
  message: 'Hold the phone closer, or move somewhere quieter.',
};

/** A refusal has the message of the server's error code. */
const CLOSE_NOTICES: Record<Exclude<CloseReason, 'refused'>, string> = {
  user_request: 'Voice ended.',
  backgrounded: 'Voice ended when you left the app.',
  replaced: 'Voice ended here because you started it on another device.',
  time_limit: 'Voice ended at its 30-minute limit.',
  connection_lost: 'Voice lost its connection for more than 10 seconds.',
  recognizer_failed: 'Voice stopped because of a problem on our side.',
  microphone_unavailable: 'The microphone isn’t available. End any call or recording first.',
  offline: 'You’re offline. Voice needs a connection.',
};

/** These occur without a tap, when the user may not be looking at the phone. */
export const SPOKEN_CLOSE_NOTICES: Partial<Record<CloseReason, string>> = {
  time_limit: CLOSE_NOTICES.time_limit,
  connection_lost: CLOSE_NOTICES.connection_lost,
  recognizer_failed: CLOSE_NOTICES.recognizer_failed,
};

export function selectCloseNotice({voice: {closeReason, errorCode}}: RootState): string {
  if (closeReason === 'refused') {
    return getErrorMessage({code: errorCode});
  }
  return closeReason ? CLOSE_NOTICES[closeReason] : '';
}
