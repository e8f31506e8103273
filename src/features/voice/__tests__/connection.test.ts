import {act, screen} from '@testing-library/react-native';

import {pressButton} from '@dev/testing/pressControl';

import {HEARTBEAT_TIMEOUT_MS} from '../services/connectionListeners';
import {advanceTime, buildEntry, renderLiveVoice} from './renderVoice';

test('shows a drop as reconnecting', async () => {
  const {transport} = await renderLiveVoice();

  await act(async () => transport.setSocketReachable(false));

  expect(screen.getByText(/^Reconnecting/)).toBeVisible();
});

test('resumes the same session, still muted, after a short drop', async () => {
  const {getSessionId, transport} = await renderLiveVoice();
  const sessionId = getSessionId();
  await pressButton('Mute');
  await act(async () => transport.setSocketReachable(false));
  await advanceTime(5000);

  await act(async () => transport.setSocketReachable(true));

  expect(transport.listClientEvents('voice:start')[1]).toMatchObject({sessionId, muted: true});
});

test('fails after a long drop and keeps the transcript on screen', async () => {
  const {emitEntry, transport} = await renderLiveVoice();
  await emitEntry({speaker: 'user', text: 'Where is DR-1004?'});

  await act(async () => transport.setSocketReachable(false));
  await advanceTime(HEARTBEAT_TIMEOUT_MS);

  expect(screen.getByText('Failed')).toBeVisible();
  expect(screen.getByLabelText('Where is DR-1004?')).toBeVisible();
});

test('fails when heartbeats stop on a socket that still looks connected', async () => {
  const {transport} = await renderLiveVoice();

  await advanceTime(HEARTBEAT_TIMEOUT_MS);

  expect(transport.listClientEvents('voice:end')).toMatchObject([{isConnectionLost: true}]);
});

test('a heartbeat restarts the timeout', async () => {
  const {emitHeartbeat, transport} = await renderLiveVoice();

  await advanceTime(HEARTBEAT_TIMEOUT_MS / 2);
  await emitHeartbeat();
  await advanceTime(HEARTBEAT_TIMEOUT_MS / 2);

  expect(transport.listClientEvents('voice:end')).toEqual([]);
});

test('requests the session when a heartbeat shows a missed entry', async () => {
  const {emitHeartbeat, transport} = await renderLiveVoice();

  await emitHeartbeat(1);

  expect(transport.listClientEvents('voice:start')).toHaveLength(2);
});

test('replaces partial text with a missed entry', async () => {
  const {emitPartialText, emitState} = await renderLiveVoice();
  await emitPartialText('Where is load');

  await emitState({transcript: [buildEntry({speaker: 'user', text: 'Where is load DR-1004?'})]});

  expect(screen.queryByText('Where is load…')).toBeNull();
});

test('ends the session on the server when a repeated start is refused', async () => {
  const {emitEvent, getSessionId, transport} = await renderLiveVoice();

  await emitEvent('event:error', {
    event: 'voice:start',
    clientId: null,
    error: {code: 'service_unavailable', message: 'The database is unavailable'},
  });

  expect(transport.listClientEvents('voice:end')).toMatchObject([{sessionId: getSessionId()}]);
});

test('speaks a reply once when it arrives both in the session and as an event', async () => {
  const {emitEntry, emitState, services} = await renderLiveVoice();

  await emitState({transcript: [buildEntry()]});
  await emitEntry();

  expect(services.speech.spokenTexts).toEqual([buildEntry().text]);
});
