import {openAuthSessionAsync} from 'expo-web-browser';

import type {AuthSessionService} from '../device/AuthSessionService';

const REDIRECT_URI = 'outgate://auth/sso';

export const authSession: AuthSessionService = {
  redirectUri: REDIRECT_URI,
  async openSession(url) {
    try {
      const result = await openAuthSessionAsync(url, REDIRECT_URI);
      // A closed browser is `cancel` on iOS and `dismiss` on Android.
      return result.type === 'success'
        ? {status: 'redirected', redirectUrl: result.url}
        : {status: 'cancelled'};
    } catch {
      return {status: 'failed'};
    }
  },
};
