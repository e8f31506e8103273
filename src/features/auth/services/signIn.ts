import type {ApiErrorCode} from '@core/api/ApiError';
import {getErrorCode} from '@core/api/errorMessages';
import {api, type LoginRequest, type Session} from '@core/api/generated';
import {selectIsNetworkOnline} from '@core/realtime/connectionSlice';
import type {AppThunk} from '@store/types';

import {sessionStarted} from '../state/authSlice';

/** Resolves to null once the session has started, or to the code of the failure. */
export type SignInThunk = AppThunk<Promise<ApiErrorCode | null>>;

function startSession(request: Promise<{data?: Session; error?: unknown}>): SignInThunk {
  return async dispatch => {
    const {data: session, error} = await request;
    if (!session) {
      return getErrorCode(error);
    }
    dispatch(sessionStarted(session));
    return null;
  };
}

export function signInWithPassword(loginRequest: LoginRequest): SignInThunk {
  return dispatch => {
    const request = dispatch(api.endpoints.createSession.initiate({loginRequest}, {track: false}));
    return dispatch(startSession(request));
  };
}

/** The code in the redirect URL is redeemable only with `codeVerifier`, which is never in a URL. */
export function signInWithSso(): SignInThunk {
  return async (dispatch, getState, {services: {authSession, config, crypto}}) => {
    if (!selectIsNetworkOnline(getState())) {
      return 'unreachable';
    }
    const codeVerifier = crypto.createUuid() + crypto.createUuid();
    const startParams = new URLSearchParams({
      codeChallenge: await crypto.computeSha256Hex(codeVerifier),
      redirectUri: authSession.redirectUri,
    });
    const result = await authSession.openSession(
      `${config.serverUrl}/auth/sso/start?${startParams}`,
    );
    if (result.status !== 'redirected') {
      return result.status === 'cancelled' ? 'sso_cancelled' : 'sso_failed';
    }

    const {searchParams} = new URL(result.redirectUrl);
    const code = searchParams.get('code');
    if (!code) {
      return getErrorCode({code: searchParams.get('error') ?? 'sso_failed'});
    }
    const ssoExchangeRequest = {code, codeVerifier};
    const request = dispatch(
      api.endpoints.exchangeSsoCode.initiate({ssoExchangeRequest}, {track: false}),
    );
    return dispatch(startSession(request));
  };
}
