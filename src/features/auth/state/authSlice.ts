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
  /** Tokens of sessions that ended on this device and may still be valid on the server. */
  unrevokedTokens: string[];
}

const initialState: AuthState = {
  status: 'restoring',
  signOutReason: null,
  token: null,
  user: null,
  org: null,
  lastProfile: null,
  unrevokedTokens: [],
};

/** Tokens are kept in secure storage instead. */
export const AUTH_PERSISTENCE: PersistOptions<AuthState> = {
  key: 'auth',
  version: 1,
  whitelist: ['user', 'org'],
};

function applySession(state: AuthState, {payload: {token, user, org}}: PayloadAction<Session>) {
  state.status = 'signedIn';
  state.signOutReason = null;
  state.token = token;
  state.user = user;
  state.org = org;
  state.lastProfile = {user, org};
}

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionStarted: applySession,
    sessionRenewed: applySession,
    /** Every slice that holds a user's data resets on this action. */
    signedOut(state, {payload: {reason}}: PayloadAction<{reason: SignOutReason}>) {
      if (state.user) {
        state.signOutReason = reason;
      }
      if (state.token && reason === 'user') {
        state.unrevokedTokens.push(state.token);
      }
      state.status = 'signedOut';
      state.token = null;
      state.user = null;
      state.org = null;
    },
    unrevokedTokensRestored(state, action: PayloadAction<string[]>) {
      state.unrevokedTokens = action.payload;
    },
    tokenRevoked(state, action: PayloadAction<string>) {
      state.unrevokedTokens = state.unrevokedTokens.filter(token => token !== action.payload);
    },
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectCurrentUser: state => state.user,
    selectIsSignedIn: state => state.status === 'signedIn',
    selectLastProfile: state => state.lastProfile,
    selectSignOutReason: state => state.signOutReason,
    selectToken: state => state.token,
    selectUnrevokedTokens: state => state.unrevokedTokens,
  },
});

export const authReducer = authSlice.reducer;

export const {sessionRenewed, sessionStarted, signedOut, tokenRevoked, unrevokedTokensRestored} =
  authSlice.actions;

export const {
  selectAuthStatus,
  selectCurrentUser,
  selectIsSignedIn,
  selectLastProfile,
  selectSignOutReason,
  selectToken,
  selectUnrevokedTokens,
} = authSlice.selectors;
