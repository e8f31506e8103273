import type {AuthSessionResult, AuthSessionService} from '@core/device/AuthSessionService';

export interface FakeAuthSession extends AuthSessionService {
  result: AuthSessionResult;
  openedUrls: string[];
}

export function createFakeAuthSession(): FakeAuthSession {
  const fake: FakeAuthSession = {
    redirectUri: 'outgate://auth/sso',
    result: {status: 'cancelled'},
    openedUrls: [],
    async openSession(url) {
      fake.openedUrls.push(url);
      return fake.result;
    },
  };
  return fake;
}
