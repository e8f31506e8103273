import {useRef, useState} from 'react';
import {Keyboard, StyleSheet, type TextInput} from 'react-native';

import type {ApiErrorCode} from '@core/api/ApiError';
import type {LoginRequest} from '@core/api/generated';
import {Button} from '@shared/components/Button';
import {TextField} from '@shared/components/TextField';
import {SPACING} from '@shared/constants/theme';

import type {SignInMethod} from '../hooks/useSignIn';
import {validateCredentials, type CredentialErrors} from '../services/validateCredentials';
import {SignInNotice} from './SignInNotice';

interface PasswordFormProps {
  pendingMethod: SignInMethod | null;
  errorCode: ApiErrorCode | null;
  onSubmit: (credentials: LoginRequest) => void;
}

export function PasswordForm({pendingMethod, errorCode, onSubmit}: PasswordFormProps) {
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const [values, setValues] = useState<LoginRequest>({email: '', password: ''});
  const [fieldErrors, setFieldErrors] = useState<CredentialErrors>({});

  function setField(name: keyof LoginRequest, value: string) {
    // Autofill changes both fields before the next render.
    setValues(previous => ({...previous, [name]: value}));
    setFieldErrors(previous => ({...previous, [name]: undefined}));
  }

  function handleSubmit() {
    const credentials = {...values, email: values.email.trim()};
    const errors = validateCredentials(credentials);
    setFieldErrors(errors);
    if (errors.email) {
      emailRef.current?.focus();
    } else if (errors.password) {
      passwordRef.current?.focus();
    } else {
      Keyboard.dismiss();
      onSubmit(credentials);
    }
  }

  return (
    <>
      <TextField
        ref={emailRef}
        label="Work email"
        value={values.email}
        error={fieldErrors.email}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={email => setField('email', email)}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label="Password"
        value={values.password}
        error={fieldErrors.password}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={password => setField('password', password)}
        onSubmitEditing={handleSubmit}
      />
      {errorCode && <SignInNotice errorCode={errorCode} />}
      <Button
        label="Sign in"
        isBusy={pendingMethod === 'password'}
        isDisabled={pendingMethod === 'sso'}
        style={styles.submit}
        onPress={handleSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  submit: {marginTop: SPACING.md},
});
