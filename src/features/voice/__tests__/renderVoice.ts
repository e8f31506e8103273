import {act} from '@testing-library/react-native';

import type {ServerEvents} from '@core/realtime/events';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {createFakeChannel} from '@dev/testing/createFakeChannel';
import {renderScreen} from '@dev/testing/renderWithProviders';

import type {TranscriptEntry, VoiceSession} from '../types';

const AT = '2027-01-06T14:41:00Z';

export function buildChunk(amplitude: number): string {
  return Buffer.from(new Int16Array(160).fill(amplitude).buffer).toString('base64');
}

export function buildEntry(fields?: Partial<TranscriptEntry>): TranscriptEntry {
  const text = 'Nothing is stuck.';
  return {index: 0, speaker: 'operator', text, at: AT, messageId: 'message-1', ...fields};
}

/** Opens the voice screen. The test emits the server's events itself. */
export async function renderVoice(services = createFakeServices()) {
  const channel = createFakeChannel();
  const {transport} = channel;
  const conversationId = 'dispatch';
  const context = await renderScreen('Voice', {conversationId}, {services, transport});
  const getSessionId = () => transport.listClientEvents('voice:start').at(-1)?.sessionId ?? '';

  function emitEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
    return act(async () => transport.emitServerEvent(name, payload));
  }

  return {
    ...context,
    channel,
    getSessionId,
    emitEvent,
    emitState: (fields?: Partial<VoiceSession>) =>
      emitEvent('voice:state', {
        id: getSessionId(),
        userId: 'maria',
        conversationId,
        state: 'live',
        endReason: null,
        transcript: [],
        startedAt: AT,
        endedAt: null,
        ...fields,
      }),
    emitPartialText: (text: string) =>
      emitEvent('voice:transcript', {
        sessionId: getSessionId(),
        speaker: 'user',
        text,
        at: AT,
        isFinal: false,
      }),
    emitEntry: (fields?: Partial<TranscriptEntry>) =>
      emitEvent('voice:transcript', {
        ...buildEntry(fields),
        sessionId: getSessionId(),
        isFinal: true,
      }),
    emitHeartbeat: (entryCount = 0) =>
      emitEvent('voice:heartbeat', {sessionId: getSessionId(), isReady: true, entryCount}),
    emitAudio: (amplitude = 1000) =>
      act(() => services.microphone.emitChunk(buildChunk(amplitude))),
  };
}

export async function renderLiveVoice() {
  const voice = await renderVoice();
  await voice.emitState();
  return voice;
}

export function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
