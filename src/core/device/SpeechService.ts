export type SpeechResult = 'finished' | 'stopped' | 'failed';

export interface SpeechService {
  /** Resolves when the utterance ends, and never rejects. Utterances are queued. */
  speakText(text: string): Promise<SpeechResult>;
  /** Resolves the current and queued utterances as `stopped`. */
  stopSpeaking(): Promise<void>;
}
