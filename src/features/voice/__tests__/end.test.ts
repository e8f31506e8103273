import {act, screen} from '@testing-library/react-native';

import {foregroundChanged} from '@core/realtime/connectionSlice';
import {pressButton} from '@dev/testing/pressControl';
import {signedOut} from '@features/auth';

import {renderLiveVoice} from './renderVoice';

type Voice = Awaited<ReturnType<typeof renderLiveVoice>>;

test.each<[string, (voice: Voice) => unknown]>([
  ['going back', ({navigation}) => navigation.goBack()],
  ['opening another screen', ({navigation}) => navigation.navigate('Settings')],
  ['backgrounding the app', ({store}) => store.dispatch(foregroundChanged(false))],
])('%s ends the session and releases the devices', async (_name, leaveVoice) => {
  const voice = await renderLiveVoice();

  await act(async () => leaveVoice(voice));

  expect(voice.transport.listClientEvents('voice:end')).toHaveLength(1);
  expect(voice.services.microphone.isCapturing).toBe(false);
  expect(voice.services.keepAwake.isActive).toBe(false);
});

test('End ends the session and opens the conversation', async () => {
  const {navigation, transport} = await renderLiveVoice();

  await pressButton('End');

  expect(transport.listClientEvents('voice:end')).toMatchObject([{isConnectionLost: false}]);
  expect(navigation.getCurrentRoute()?.name).toBe('Conversation');
});

test('sign-out releases the microphone', async () => {
  const {services, store} = await renderLiveVoice();

  await act(async () => store.dispatch(signedOut({reason: 'unauthorized'})));

  expect(services.microphone.isCapturing).toBe(false);
});

test('shows and speaks the time limit', async () => {
  const {emitState, services} = await renderLiveVoice();

  await emitState({state: 'ended', endReason: 'time_limit'});

  expect(screen.getByText('Voice ended at its 30-minute limit.')).toBeVisible();
  expect(services.speech.spokenTexts).toEqual(['Voice ended at its 30-minute limit.']);
});
