import {speak} from 'expo-speech';

import {createSpeech} from '../speech';

jest.mock('expo-speech', () => ({speak: jest.fn(), stop: jest.fn(), maxSpeechInputLength: 4000}));

test.each([
  ['onDone', 'finished'],
  ['onStopped', 'stopped'],
  ['onError', 'failed'],
])('%s resolves the utterance as %s', async (callbackName, expectedResult) => {
  const utterance = createSpeech().speakText('Four loads are stuck.');
  const [, options] = speak.mock.lastCall;

  options[callbackName]();

  expect(await utterance).toBe(expectedResult);
});

test('stopping resolves an utterance that never started', async () => {
  const speech = createSpeech();
  const utterance = speech.speakText('Four loads are stuck.');

  await speech.stopSpeaking();

  expect(await utterance).toBe('stopped');
});

test('text is truncated to the limit of the engine', () => {
  createSpeech().speakText('a'.repeat(4001));

  expect(speak.mock.lastCall[0]).toHaveLength(4000);
});
