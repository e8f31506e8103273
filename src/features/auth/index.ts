export {registerAuthListeners, restoreSession} from './services/session';
export {
  AUTH_PERSISTENCE,
  authReducer,
  selectAuthStatus,
  selectCurrentOrg,
  selectCurrentUser,
  selectIsSignedIn,
  selectToken,
  sessionStarted,
  signedOut,
} from './state/authSlice';
