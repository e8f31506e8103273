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
}

const initialState: AuthState = {
  status: 'restoring',
  signOutReason: null,
  token: null,
  user: null,
  org: null,
};

/** The token is kept in secure storage instead. */
export const AUTH_PERSISTENCE: PersistOptions<AuthState> = {
  key: 'auth',
  version: 1,
  whitelist: ['user', 'org'],
};

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionStarted(_state, action: PayloadAction<Session>): AuthState {
      return {...action.payload, status: 'signedIn', signOutReason: null};
    },
    sessionRenewed(state, action: PayloadAction<Session>): AuthState {
      return {...state, ...action.payload};
    },
    sessionNotFound(state) {
      state.status = 'signedOut';
    },
    /** Every slice that holds a user's data resets on this action. */
    signedOut(_state, action: PayloadAction<{reason: SignOutReason}>): AuthState {
      return {...initialState, status: 'signedOut', signOutReason: action.payload.reason};
    },
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectCurrentOrg: state => state.org,
    selectCurrentUser: state => state.user,
    selectIsSignedIn: state => state.status === 'signedIn',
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
  selectSignOutReason,
  selectToken,
} = authSlice.selectors;
