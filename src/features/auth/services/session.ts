import {isAnyOf} from '@reduxjs/toolkit';

import {api} from '@core/api/generated';
import type {AppThunk, StartListening} from '@store/types';

import {selectToken, sessionRenewed, sessionStarted, signedOut} from '../state/authSlice';
import {registerRenewalListener} from './renewal';
import {registerRevocationListeners, restoreUnrevokedTokens} from './revocation';

export const TOKEN_STORAGE_KEY = 'session-token';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const [token] = await Promise.all([
      services.secureStorage.getItem(TOKEN_STORAGE_KEY),
      dispatch(restoreUnrevokedTokens()),
    ]);
    const {user, org} = getState().auth;
    if (token && user && org) {
      dispatch(sessionStarted({token, user, org}));
    } else {
      // Erases the remains of a partly stored session, so that the next user cannot read them.
      dispatch(signedOut({reason: 'unauthorized'}));
    }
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
    effect: async ({payload: {reason}}, {dispatch, extra: {services}}) => {
      // Also aborts running requests, so that a late response cannot refill a slice.
      dispatch(api.util.resetApiState());
      await Promise.all([
        services.notifications.clearAll(),
        // Saved files belong to the outbox, which is kept after a 401.
        reason === 'user' ? services.fileStore.clearAll() : services.fileStore.clearDownloads(),
      ]);
    },
  });

  registerRenewalListener(startListening);
  // Must follow the listener that aborts running requests on `signedOut`.
  registerRevocationListeners(startListening);
}
