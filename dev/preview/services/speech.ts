import type {SpeechService} from '@core/device/SpeechService';

const STOP_ERRORS: SpeechSynthesisErrorCode[] = ['canceled', 'interrupted'];

export function createSpeech(): SpeechService {
  const synthesis = window.speechSynthesis;
  // Chromium starts loading its voices on the first call.
  synthesis.getVoices();

  return {
    async speakText(text) {
      // Headless Chromium has no voices and would raise no event.
      if (synthesis.getVoices().length === 0) {
        return 'finished';
      }
      return new Promise(resolve => {
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = 'en-US';
        utterance.onend = () => resolve('finished');
        utterance.onerror = ({error}) =>
          resolve(STOP_ERRORS.includes(error) ? 'stopped' : 'failed');
        synthesis.speak(utterance);
      });
    },
    stopSpeaking: async () => synthesis.cancel(),
  };
}
