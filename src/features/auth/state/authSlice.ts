import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Org, Session, User} from '@core/api/generated';
import type {PersistOptions} from '@store/persistSlice';

type SignOutReason = 'user' | 'unauthorized';

interface AuthState {
  status: 'restoring' | 'signedIn' | 'signedOut';
  signOutReason: SignOutReason | null;
  token: string | null;
  user: User | null;
  org: Org | null;
  /** Outlives sign-out in memory, for signed-in screens that render before they unmount. */
  lastProfile: Pick<Session, 'user' | 'org'> | null;
}

const initialState: AuthState = {
  status: 'restoring',
  signOutReason: null,
  token: null,
  user: null,
  org: null,
  lastProfile: null,
};

/** The token is kept in secure storage instead. */
export const AUTH_PERSISTENCE: PersistOptions<AuthState> = {
  key: 'auth',
  version: 1,
  whitelist: ['user', 'org'],
};

function applySession(_state: AuthState, action: PayloadAction<Session>): AuthState {
  const {token, user, org} = action.payload;
  return {status: 'signedIn', signOutReason: null, token, user, org, lastProfile: {user, org}};
}

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionStarted: applySession,
    sessionRenewed: applySession,
    sessionNotFound(state) {
      state.status = 'signedOut';
    },
    /** Every slice that holds a user's data resets on this action. */
    signedOut({lastProfile}, action: PayloadAction<{reason: SignOutReason}>): AuthState {
      return {
        ...initialState,
        status: 'signedOut',
        signOutReason: action.payload.reason,
        lastProfile,
      };
    },
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectCurrentOrg: state => state.org,
    selectCurrentUser: state => state.user,
    selectIsSignedIn: state => state.status === 'signedIn',
    selectLastProfile: state => state.lastProfile,
    selectSignOutReason: state => state.signOutReason,
    selectToken: state => state.token,
  },
});

export const authReducer = authSlice.reducer;

export const {sessionNotFound, sessionRenewed, sessionStarted, signedOut} = authSlice.actions;

export const {
  selectAuthStatus,
  selectCurrentOrg,
  selectCurrentUser,
  selectIsSignedIn,
  selectLastProfile,
  selectSignOutReason,
  selectToken,
} = authSlice.selectors;
