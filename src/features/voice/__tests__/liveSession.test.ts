import {screen} from '@testing-library/react-native';

import {buildPushMessage} from '@dev/fakes/buildPushMessage';
import {buildOperatorAction} from '@dev/testing/operatorBuilders';
import {pressButton} from '@dev/testing/pressControl';

import {ECHO_DELAY_MS} from '../services/voiceListeners';
import {advanceTime, buildChunk, renderLiveVoice} from './renderVoice';

test('sends microphone audio', async () => {
  const {emitAudio, getSessionId, transport} = await renderLiveVoice();

  await emitAudio(500);

  expect(transport.listClientEvents('voice:audio')).toEqual([
    {sessionId: getSessionId(), pcmBase64: buildChunk(500)},
  ]);
});

test.each([
  [0, 0],
  [-583, 50],
  [30_000, 100],
])('shows an amplitude of %d as a level of %d', async (amplitude, expectedLevel) => {
  const {emitAudio} = await renderLiveVoice();

  await emitAudio(amplitude);

  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({now: expectedLevel});
});

test('shows the elapsed time', async () => {
  await renderLiveVoice();

  await advanceTime(1500);

  expect(screen.getByText(/ · 0:(?!00)\d\d$/)).toBeVisible();
});

test('keeps the screen awake', async () => {
  const {services} = await renderLiveVoice();

  expect(services.keepAwake.isActive).toBe(true);
});

test('shows partial text', async () => {
  const {emitPartialText} = await renderLiveVoice();

  await emitPartialText('Where is load');

  expect(screen.getByText('Where is load…')).toBeVisible();
});

test('replaces partial text with the final text', async () => {
  const {emitEntry, emitPartialText} = await renderLiveVoice();
  await emitPartialText('Where is load');

  await emitEntry({speaker: 'user', text: 'Where is load DR-1004?'});

  expect(screen.getByText(/Where is/)).toHaveAccessibleName('Where is load DR-1004?');
});

test('says that the operator is taking longer when a request is 60 seconds old', async () => {
  const {emitEntry} = await renderLiveVoice();

  await emitEntry({speaker: 'user', at: new Date(Date.now() - 60_000).toISOString()});

  expect(screen.getByText('Operator is taking longer')).toBeVisible();
});

test('speaks a reply with its references spelled out', async () => {
  const {emitEntry, services} = await renderLiveVoice();

  await emitEntry({text: 'DR-1004 · Newark → Edison. ETA 2:00 PM.'});

  expect(services.speech.spokenTexts).toEqual(['D R 1 0 0 4, Newark to Edison. E T A 2:00 PM.']);
});

test('displays no notification for a reply', async () => {
  const {emitEvent, services} = await renderLiveVoice();

  await emitEvent('push:message', buildPushMessage({userId: 'maria', conversationId: 'dispatch'}));

  expect(services.notifications.displayedMessages).toEqual([]);
});

test('sends no audio while the assistant speaks', async () => {
  const {emitAudio, emitEntry, transport} = await renderLiveVoice();
  await emitEntry();

  await emitAudio();

  expect(transport.listClientEvents('voice:audio')).toEqual([]);
});

test('listens again after a tap interrupts the assistant', async () => {
  const {emitAudio, emitEntry, transport} = await renderLiveVoice();
  await emitEntry();

  await pressButton('Tap to interrupt');
  await advanceTime(ECHO_DELAY_MS);
  await emitAudio();

  expect(transport.listClientEvents('voice:audio')).toHaveLength(1);
});

test('Mute tells the server and stops the audio', async () => {
  const {emitAudio, transport} = await renderLiveVoice();

  await pressButton('Mute');
  await emitAudio();

  expect(transport.listClientEvents('voice:mute')).toMatchObject([{muted: true}]);
  expect(transport.listClientEvents('voice:audio')).toEqual([]);
});

test('Unmute resumes the audio', async () => {
  const {emitAudio, transport} = await renderLiveVoice();
  await pressButton('Mute');

  await pressButton('Unmute');
  await emitAudio();

  expect(transport.listClientEvents('voice:audio')).toHaveLength(1);
});

test('shows the noise notice and speaks it only once', async () => {
  const {emitEvent, getSessionId, services} = await renderLiveVoice();

  await emitEvent('voice:noise', {sessionId: getSessionId()});
  await emitEvent('voice:noise', {sessionId: getSessionId()});

  expect(screen.getByText(/move somewhere quieter/)).toBeVisible();
  expect(services.speech.spokenTexts).toEqual(['It’s too noisy to hear you well.']);
});

test('shows the approval card of a proposed write', async () => {
  const {channel, emitEntry, emitEvent} = await renderLiveVoice();
  const action = buildOperatorAction({result: 'needs_approval'});
  const reply = channel.addMessage({authorKind: 'operator', operatorActions: [action]});

  await emitEvent('message:new', reply);
  await emitEntry({messageId: reply.id});

  expect(screen.getByRole('button', {name: 'Approve'})).toBeVisible();
});
