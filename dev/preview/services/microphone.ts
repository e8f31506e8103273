import {
  MICROPHONE_CHUNK_SAMPLES,
  MICROPHONE_SAMPLE_RATE_HZ,
  type MicrophoneService,
} from '@core/device/MicrophoneService';

type CloseCapture = () => Promise<void>;

async function openCapture(onChunk: (pcmBase64: string) => void): Promise<CloseCapture> {
  // The recognizer is more accurate on unprocessed audio.
  const stream = await window.navigator.mediaDevices.getUserMedia({
    audio: {autoGainControl: false, echoCancellation: false, noiseSuppression: false},
  });
  const context = new AudioContext({sampleRate: MICROPHONE_SAMPLE_RATE_HZ});
  await context.audioWorklet.addModule('/pcm-processor.js');
  const processor = new AudioWorkletNode(context, 'pcm-processor', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
    processorOptions: {chunkSamples: MICROPHONE_CHUNK_SAMPLES},
  });
  processor.port.onmessage = ({data}: MessageEvent<ArrayBuffer>) =>
    onChunk(window.btoa(String.fromCharCode(...new Uint8Array(data))));
  context.createMediaStreamSource(stream).connect(processor);

  return () => {
    processor.port.onmessage = null;
    stream.getTracks().forEach(track => track.stop());
    return context.close();
  };
}

export function createMicrophone(): MicrophoneService {
  let activeCapture: Promise<CloseCapture> | null = null;

  async function stopCapture(): Promise<void> {
    const capture = activeCapture;
    activeCapture = null;
    // startCapture reports a capture that failed to open.
    const closeCapture = await capture?.catch(() => null);
    await closeCapture?.();
  }

  return {
    async startCapture(onChunk) {
      activeCapture = stopCapture().then(() => openCapture(onChunk));
      await activeCapture;
    },
    stopCapture,
  };
}
