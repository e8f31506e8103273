import LiveAudioStream from 'react-native-live-audio-stream';

import {
  MICROPHONE_CHUNK_SAMPLES,
  MICROPHONE_SAMPLE_RATE_HZ,
  type MicrophoneService,
} from '../device/MicrophoneService';

export const CAPTURE_IDLE_TIMEOUT_MS = 2_000;

/** Depends on the library's patch, which makes `start` and `stop` return promises. */
export function createMicrophone(): MicrophoneService {
  let subscription: {remove(): void} | null = null;
  let restartTimer: ReturnType<typeof setInterval> | undefined;

  // A call, an alarm or Siri stops the capture, and the library neither reports nor resumes it.
  function scheduleRestart(): void {
    clearInterval(restartTimer);
    restartTimer = setInterval(
      () => LiveAudioStream.start().catch(console.warn),
      CAPTURE_IDLE_TIMEOUT_MS,
    );
  }

  return {
    async startCapture(onChunk) {
      LiveAudioStream.init({
        sampleRate: MICROPHONE_SAMPLE_RATE_HZ,
        channels: 1,
        bitsPerSample: 16,
        bufferSize: MICROPHONE_CHUNK_SAMPLES * Int16Array.BYTES_PER_ELEMENT,
      });
      // `on` replaces the previous listener.
      subscription = LiveAudioStream.on('data', chunk => {
        scheduleRestart();
        onChunk(chunk);
      });
      await LiveAudioStream.start();
    },

    async stopCapture() {
      clearInterval(restartTimer);
      subscription?.remove();
      subscription = null;
      await LiveAudioStream.stop();
    },
  };
}
