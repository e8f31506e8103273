export {OfflineBanner} from './components/OfflineBanner';
export {useCurrentOrg, useCurrentUser} from './hooks/useProfile';
export {InactiveAccountScreen} from './screens/InactiveAccountScreen';
export {SignInScreen} from './screens/SignInScreen';
export {getRoleLabel} from './services/roleLabels';
export {registerAuthListeners, restoreSession} from './services/session';
export {
  AUTH_PERSISTENCE,
  authReducer,
  selectAuthStatus,
  selectCurrentUser,
  selectIsSignedIn,
  selectToken,
  sessionStarted,
  signedOut,
} from './state/authSlice';
