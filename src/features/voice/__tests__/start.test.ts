import {act, screen} from '@testing-library/react-native';

import type {PermissionStatus} from '@core/device/PermissionService';
import {foregroundChanged, networkChanged} from '@core/realtime/connectionSlice';
import {createFakeServices} from '@dev/fakes/createFakeServices';
import {pressButton} from '@dev/testing/pressControl';

import {renderLiveVoice, renderVoice} from './renderVoice';

function renderWithPermission(status: PermissionStatus) {
  const services = createFakeServices();
  services.permissions.statuses.microphone = status;
  return renderVoice(services);
}

test('sends what the user says while it is still connecting', async () => {
  const {emitAudio, transport} = await renderVoice();

  await emitAudio();

  expect(screen.getByText('Connecting…')).toBeVisible();
  expect(transport.listClientEvents('voice:audio')).toHaveLength(1);
});

test('explains a denied permission and starts no session', async () => {
  const {services, transport} = await renderWithPermission('denied');

  expect(screen.getByText('Microphone access is off')).toBeVisible();
  expect(services.microphone.isCapturing).toBe(false);
  expect(transport.listClientEvents('voice:start')).toEqual([]);
});

test('starts when the permission is granted on a second request', async () => {
  const {services, transport} = await renderWithPermission('denied');
  services.permissions.promptResult = 'granted';

  await pressButton('Allow microphone');

  expect(transport.listClientEvents('voice:start')).toHaveLength(1);
});

test('opens the system settings for a blocked permission', async () => {
  const {services} = await renderWithPermission('blocked');

  await pressButton('Open Settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

test('starts on return from the system settings with the permission granted', async () => {
  const {services, store, transport} = await renderWithPermission('blocked');
  await act(async () => store.dispatch(foregroundChanged(false)));
  services.permissions.statuses.microphone = 'granted';

  await act(async () => store.dispatch(foregroundChanged(true)));

  expect(transport.listClientEvents('voice:start')).toHaveLength(1);
});

describe('with the permission granted while the app is in the background', () => {
  async function grantInBackground() {
    const voice = await renderWithPermission('denied');
    voice.services.permissions.promptResult = 'granted';
    await act(async () => voice.store.dispatch(foregroundChanged(false)));
    await pressButton('Allow microphone');
    return voice;
  }

  test('keeps the microphone closed', async () => {
    const {services} = await grantInBackground();

    expect(services.microphone.isCapturing).toBe(false);
  });

  test('starts on return to the foreground', async () => {
    const {services, store} = await grantInBackground();

    await act(async () => store.dispatch(foregroundChanged(true)));

    expect(services.microphone.isCapturing).toBe(true);
  });
});

test('starts no session when the microphone cannot be opened', async () => {
  const services = createFakeServices();
  services.microphone.startCapture = () => Promise.reject(new Error('A call holds the microphone'));

  const {transport} = await renderVoice(services);

  expect(screen.getByText(/The microphone isn’t available/)).toBeVisible();
  expect(transport.listClientEvents('voice:start')).toEqual([]);
});

test('says that voice is busy past the session cap', async () => {
  const {emitEvent} = await renderVoice();

  await emitEvent('event:error', {
    event: 'voice:start',
    clientId: null,
    error: {code: 'voice_busy', message: 'VOICE_MAX_SESSIONS=4'},
  });

  expect(screen.getByText(/Voice is busy/)).toBeVisible();
});

test('tries again with a new session', async () => {
  const {emitState, getSessionId} = await renderLiveVoice();
  const failedSessionId = getSessionId();
  await emitState({state: 'failed', endReason: 'recognizer_failed'});

  await pressButton('Try again');

  expect(getSessionId()).not.toBe(failedSessionId);
});

test('stops speaking the failure notice when the user tries again', async () => {
  const {emitState, services} = await renderLiveVoice();
  await emitState({state: 'failed', endReason: 'recognizer_failed'});
  const stopSpeaking = jest.spyOn(services.speech, 'stopSpeaking');

  await pressButton('Try again');

  expect(stopSpeaking).toHaveBeenCalled();
});

test('refuses to start offline', async () => {
  const {emitState, store} = await renderLiveVoice();
  await emitState({state: 'ended', endReason: 'time_limit'});
  await act(async () => store.dispatch(networkChanged(false)));

  await pressButton('Start again');

  expect(screen.getByText(/Voice needs a connection/)).toBeVisible();
});
