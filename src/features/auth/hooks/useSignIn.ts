import {useState} from 'react';

import type {ApiErrorCode} from '@core/api/ApiError';
import type {LoginRequest} from '@core/api/generated';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {signInWithPassword, signInWithSso, type SignInThunk} from '../services/signIn';
import {selectSignOutReason} from '../state/authSlice';

export type SignInMethod = 'password' | 'sso';

export function useSignIn(onInactiveAccount: () => void) {
  const dispatch = useAppDispatch();
  const signOutReason = useAppSelector(selectSignOutReason);
  const [pendingMethod, setPendingMethod] = useState<SignInMethod | null>(null);
  const [errorCode, setErrorCode] = useState<ApiErrorCode | null>(
    signOutReason === 'unauthorized' ? 'invalid_token' : null,
  );

  async function attemptSignIn(method: SignInMethod, signIn: SignInThunk) {
    if (pendingMethod) {
      return;
    }
    setErrorCode(null);
    setPendingMethod(method);
    const failureCode = await dispatch(signIn).finally(() => setPendingMethod(null));
    if (failureCode === 'account_inactive') {
      onInactiveAccount();
    } else if (failureCode !== 'sso_cancelled') {
      setErrorCode(failureCode);
    }
  }

  return {
    pendingMethod,
    errorCode,
    submitCredentials: (credentials: LoginRequest) =>
      attemptSignIn('password', signInWithPassword(credentials)),
    startSso: () => attemptSignIn('sso', signInWithSso()),
  };
}
