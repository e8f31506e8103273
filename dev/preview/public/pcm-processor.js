/* global AudioWorkletProcessor, registerProcessor */

/** Posts the microphone's input as 16-bit chunks of `processorOptions.chunkSamples` samples. */
class PcmProcessor extends AudioWorkletProcessor {
  constructor({processorOptions}) {
    super();
    this.chunk = new Int16Array(processorOptions.chunkSamples);
    this.sampleCount = 0;
  }

  process([[samples = []]]) {
    for (const sample of samples) {
      this.chunk[this.sampleCount] = Math.max(-1, Math.min(1, sample)) * 0x7fff;
      this.sampleCount += 1;
      if (this.sampleCount === this.chunk.length) {
        this.port.postMessage(this.chunk.buffer);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('pcm-processor', PcmProcessor);
