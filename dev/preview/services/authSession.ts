import type {AuthSessionResult, AuthSessionService} from '@core/device/AuthSessionService';

const POPUP_POLL_INTERVAL_MS = 250;

function waitForRedirect(popup: Window): Promise<AuthSessionResult> {
  return new Promise(resolve => {
    // A cross-origin window raises no close event.
    const pollTimer = setInterval(() => {
      if (popup.closed) {
        endSession({status: 'cancelled'});
      }
    }, POPUP_POLL_INTERVAL_MS);

    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === popup && event.origin === window.location.origin) {
        endSession({status: 'redirected', redirectUrl: event.data});
      }
    }

    function endSession(result: AuthSessionResult): void {
      clearInterval(pollTimer);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(result);
    }

    window.addEventListener('message', handleMessage);
  });
}

export const authSession: AuthSessionService = {
  redirectUri: `${window.location.origin}/sso-callback.html`,
  async openSession(url) {
    const popup = window.open(url, '_blank', 'popup,width=430,height=720');
    return popup ? waitForRedirect(popup) : {status: 'failed'};
  },
};
