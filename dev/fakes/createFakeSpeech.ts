import type {SpeechResult, SpeechService} from '@core/device/SpeechService';

export interface FakeSpeech extends SpeechService {
  spokenTexts: string[];
  /** Utterances stay pending until this or `stopSpeaking` is called. */
  finishSpeaking(): void;
}

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  const pendingResolvers: Array<(result: SpeechResult) => void> = [];

  function resolveUtterances(result: SpeechResult): void {
    pendingResolvers.splice(0).forEach(resolve => resolve(result));
  }

  return {
    spokenTexts,
    speakText(text) {
      spokenTexts.push(text);
      return new Promise(resolve => pendingResolvers.push(resolve));
    },
    finishSpeaking: () => resolveUtterances('finished'),
    stopSpeaking: async () => resolveUtterances('stopped'),
  };
}
