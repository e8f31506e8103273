import {isAnyOf} from '@reduxjs/toolkit';

import {api} from '@core/api/generated';
import type {AppThunk, StartListening} from '@store/types';

import {
  selectToken,
  sessionNotFound,
  sessionRenewed,
  sessionStarted,
  signedOut,
} from '../state/authSlice';

export const TOKEN_STORAGE_KEY = 'session-token';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const {user, org} = getState().auth;
    if (!user || !org) {
      dispatch(sessionNotFound());
      return;
    }
    const token = await services.secureStorage.getItem(TOKEN_STORAGE_KEY);
    dispatch(token ? sessionStarted({token, user, org}) : signedOut({reason: 'unauthorized'}));
  };
}

export function registerAuthListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionRenewed, signedOut),
    effect: (_action, {getState, extra: {services}}) => {
      const token = selectToken(getState());
      return token
        ? services.secureStorage.setItem(TOKEN_STORAGE_KEY, token)
        : services.secureStorage.removeItem(TOKEN_STORAGE_KEY);
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, {dispatch}) => {
      // Also aborts running requests, so that a late response cannot refill a slice.
      dispatch(api.util.resetApiState());
    },
  });
}
