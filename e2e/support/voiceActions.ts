import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

import type {Locator, Page} from '@playwright/test';

import type {OperatorPage} from '@core/api/generated';

import {PROJECT_DIRECTORY} from '../../dev/runner/paths';
import {CHROMIUM_LAUNCH_OPTIONS} from './chromium';
import {clickButton} from './conversationActions';
import type {UserClient} from './UserClient';

const SPEECH_PATH = join(PROJECT_DIRECTORY, 'test-results', `speech-${process.pid}.wav`);
const WAVE_HEADER_BYTES = 44;
/** The offsets of the RIFF and data sizes. Each counts the bytes that follow it. */
const WAVE_SIZE_OFFSETS = [4, 40];
const BYTES_PER_SECOND = 32_000;
const PAUSE = Buffer.alloc(3 * BYTES_PER_SECOND);

/** Options for `test.use` that make Chromium's microphone play the file of `setSpeech`. */
export function getFakeMicrophoneOptions({isLooping}: {isLooping: boolean}) {
  const args = [
    ...CHROMIUM_LAUNCH_OPTIONS.args,
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${SPEECH_PATH}${isLooping ? '' : '%noloop'}`,
  ];
  return {launchOptions: {...CHROMIUM_LAUNCH_OPTIONS, args}, permissions: ['microphone']};
}

/** Synthesizes what the microphone hears when it is next opened. A pause precedes each sentence. */
export function setSpeech(...sentences: string[]): void {
  mkdirSync(dirname(SPEECH_PATH), {recursive: true});
  const recordings = sentences.map(sentence => {
    execFileSync('flite', ['-voice', 'rms', '-t', sentence, '-o', SPEECH_PATH]);
    return readFileSync(SPEECH_PATH);
  });
  const wave = Buffer.concat([
    recordings[0].subarray(0, WAVE_HEADER_BYTES),
    ...recordings.flatMap(recording => [PAUSE, recording.subarray(WAVE_HEADER_BYTES)]),
  ]);
  for (const offset of WAVE_SIZE_OFFSETS) {
    wave.writeUInt32LE(wave.length - offset - Uint32Array.BYTES_PER_ELEMENT, offset);
  }
  writeFileSync(SPEECH_PATH, wave);
}

export async function openCommandDm(page: Page, client: UserClient): Promise<void> {
  const {items} = await client.fetchJson<OperatorPage>('GET', '/operators');
  await client.createDm(items.filter(({domain}) => domain === 'command').map(({id}) => id));
  await page.getByRole('tab', {name: 'Conversations'}).click();
  await clickButton(page, 'Message the Command operator');
}

/** From Home or from the command assistant's DM. */
export function startVoice(page: Page): Promise<void> {
  return clickButton(page, 'Start voice');
}

export function getTranscript(page: Page): Locator {
  return page.getByRole('region', {name: 'Transcript'});
}
