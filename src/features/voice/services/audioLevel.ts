// Hermes implements `atob`, but React Native's types omit it.
declare function atob(base64: string): string;

const FULL_SCALE_AMPLITUDE = 32_768;
const MIN_LEVEL_DBFS = -55;
const MAX_LEVEL_DBFS = -15;

/** Maps the loudness of a chunk of 16-bit PCM to the range from 0 to 1. */
export function computeAudioLevel(pcmBase64: string): number {
  const bytes = Uint8Array.from(atob(pcmBase64), character => character.charCodeAt(0));
  const samples = new Int16Array(bytes.buffer);
  const energy = samples.reduce((sum, sample) => sum + (sample / FULL_SCALE_AMPLITUDE) ** 2, 0);
  const levelDbfs = 10 * Math.log10(energy / Math.max(samples.length, 1));
  const level = (levelDbfs - MIN_LEVEL_DBFS) / (MAX_LEVEL_DBFS - MIN_LEVEL_DBFS);
  return Math.min(Math.max(level, 0), 1);
}
