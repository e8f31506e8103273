import * as Speech from 'expo-speech';

import {createEmitter} from '../device/createEmitter';
import type {SpeechResult, SpeechService} from '../device/SpeechService';

export function createSpeech(): SpeechService {
  // The engines raise no event for an utterance that is stopped before it starts.
  const stopRequests = createEmitter<void>();

  return {
    speakText(text) {
      return new Promise(resolve => {
        const unsubscribe = stopRequests.subscribe(() => endUtterance('stopped'));

        function endUtterance(result: SpeechResult): void {
          unsubscribe();
          resolve(result);
        }

        // Android rejects longer text without calling `onError`.
        Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
          // Android does not parse a tag with a region, such as `en-US`.
          language: 'en',
          onDone: () => endUtterance('finished'),
          onStopped: () => endUtterance('stopped'),
          onError: () => endUtterance('failed'),
        });
      });
    },

    async stopSpeaking() {
      stopRequests.emit();
      await Speech.stop();
    },
  };
}
