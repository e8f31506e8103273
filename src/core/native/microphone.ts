import LiveAudioStream from 'react-native-live-audio-stream';

import {
  MICROPHONE_CHUNK_SAMPLES,
  MICROPHONE_SAMPLE_RATE_HZ,
  type MicrophoneService,
} from '../device/MicrophoneService';

/** Depends on the library's patch, which makes `start` and `stop` return promises. */
export function createMicrophone(): MicrophoneService {
  let subscription: {remove(): void} | null = null;

  return {
    async startCapture(onChunk) {
      LiveAudioStream.init({
        sampleRate: MICROPHONE_SAMPLE_RATE_HZ,
        channels: 1,
        bitsPerSample: 16,
        bufferSize: MICROPHONE_CHUNK_SAMPLES * Int16Array.BYTES_PER_ELEMENT,
      });
      // `on` replaces the previous listener.
      subscription = LiveAudioStream.on('data', onChunk);
      await LiveAudioStream.start();
    },

    async stopCapture() {
      subscription?.remove();
      subscription = null;
      await LiveAudioStream.stop();
    },
  };
}
