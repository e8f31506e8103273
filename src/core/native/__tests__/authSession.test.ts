import {openAuthSessionAsync} from 'expo-web-browser';

import {authSession} from '../authSession';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));

const START_URL = 'https://outgate.test/auth/sso';

test('a completed session returns the redirect URL', async () => {
  const redirectUrl = 'outgate://auth/sso?code=1';
  openAuthSessionAsync.mockResolvedValue({type: 'success', url: redirectUrl});

  expect(await authSession.openSession(START_URL)).toEqual({status: 'redirected', redirectUrl});
});

test.each(['cancel', 'dismiss'])('a %s result is a cancellation', async type => {
  openAuthSessionAsync.mockResolvedValue({type});

  expect(await authSession.openSession(START_URL)).toEqual({status: 'cancelled'});
});

test('a phone without a browser is a failure', async () => {
  openAuthSessionAsync.mockRejectedValue(new Error('No matching browser activity found'));

  expect(await authSession.openSession(START_URL)).toEqual({status: 'failed'});
});
