import type {MicrophoneService} from '@core/device/MicrophoneService';

export interface FakeMicrophone extends MicrophoneService {
  readonly isCapturing: boolean;
  emitChunk(pcmBase64: string): void;
}

export function createFakeMicrophone(): FakeMicrophone {
  let chunkListener: ((pcmBase64: string) => void) | null = null;

  return {
    get isCapturing() {
      return chunkListener !== null;
    },
    emitChunk: pcmBase64 => chunkListener?.(pcmBase64),
    async startCapture(onChunk) {
      chunkListener = onChunk;
    },
    async stopCapture() {
      chunkListener = null;
    },
  };
}
