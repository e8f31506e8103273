import {isAnyOf} from '@reduxjs/toolkit';

import {getErrorCode} from '@core/api/errorMessages';
import {api} from '@core/api/generated';
import {foregroundChanged, networkChanged} from '@core/realtime/connectionSlice';
import type {AppThunk, StartListening} from '@store/types';

import {
  selectUnrevokedTokens,
  sessionStarted,
  signedOut,
  tokenRevoked,
  unrevokedTokensRestored,
} from '../state/authSlice';

const UNREVOKED_TOKENS_STORAGE_KEY = 'unrevoked-tokens';

export const REVOCATION_RETRY_DELAY_MS = 30_000;

/** The generated `revokeSession` sends the current token, which may belong to a later session. */
const revocationApi = api.injectEndpoints({
  endpoints: build => ({
    revokeToken: build.mutation<void, string>({
      query: token => ({url: '/auth/logout', method: 'POST', token}),
    }),
  }),
});

export function restoreUnrevokedTokens(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    const storedTokens = await services.secureStorage.getItem(UNREVOKED_TOKENS_STORAGE_KEY);
    if (storedTokens) {
      dispatch(unrevokedTokensRestored(JSON.parse(storedTokens)));
    }
  };
}

function revokeToken(token: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const {error} = await dispatch(
      revocationApi.endpoints.revokeToken.initiate(token, {track: false}),
    );
    if (!error || getErrorCode(error) === 'invalid_token') {
      dispatch(tokenRevoked(token));
    }
  };
}

/** Retries the revocation of each signed-out token, across restarts, until the server answers. */
export function registerRevocationListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectUnrevokedTokens(state) !== selectUnrevokedTokens(previousState),
    effect: (_action, {getState, extra: {services}}) => {
      const tokens = selectUnrevokedTokens(getState());
      return tokens.length > 0
        ? services.secureStorage.setItem(UNREVOKED_TOKENS_STORAGE_KEY, JSON.stringify(tokens))
        : services.secureStorage.removeItem(UNREVOKED_TOKENS_STORAGE_KEY);
    },
  });

  startListening({
    matcher: isAnyOf(signedOut, sessionStarted, networkChanged, foregroundChanged),
    effect: async (_action, {cancelActiveListeners, delay, dispatch, getState}) => {
      cancelActiveListeners();
      while (selectUnrevokedTokens(getState()).length > 0) {
        selectUnrevokedTokens(getState()).forEach(token => dispatch(revokeToken(token)));
        await delay(REVOCATION_RETRY_DELAY_MS);
      }
    },
  });
}
