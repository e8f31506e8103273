export const MICROPHONE_SAMPLE_RATE_HZ = 16_000;
/** 100 ms of audio. */
export const MICROPHONE_CHUNK_SAMPLES = 1_600;

export interface MicrophoneService {
  /**
   * Streams mono, 16-bit little-endian PCM at `MICROPHONE_SAMPLE_RATE_HZ`. Requires the
   * `microphone` permission. Rejects when the microphone cannot be opened, as during a call.
   */
  startCapture(onChunk: (pcmBase64: string) => void): Promise<void>;
  /** Releases the microphone. Safe to call in any state, also while `startCapture` is pending. */
  stopCapture(): Promise<void>;
}
