import KeyRound from 'lucide-react-native/icons/key-round';
import {StyleSheet, View} from 'react-native';

import type {RootScreenProps} from '@navigation/types';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';
import {FormScreen} from '@shared/components/FormScreen';

import {PasswordForm} from '../components/PasswordForm';
import {SignInHeading} from '../components/SignInHeading';
import {useSignIn} from '../hooks/useSignIn';

export function SignInScreen({navigation}: RootScreenProps<'SignIn'>) {
  const {pendingMethod, errorCode, submitCredentials, startSso} = useSignIn(() =>
    navigation.navigate('InactiveAccount'),
  );

  return (
    <FormScreen background="card">
      <View style={styles.topSpacer} />
      <SignInHeading />
      <PasswordForm
        pendingMethod={pendingMethod}
        errorCode={errorCode}
        onSubmit={submitCredentials}
      />
      <Button
        label="Sign in with SSO"
        variant="secondary"
        icon={KeyRound}
        isBusy={pendingMethod === 'sso'}
        isDisabled={pendingMethod === 'password'}
        onPress={startSso}
      />
      <View style={styles.bottomSpacer} />
      <AppText variant="caption" tone="neutral" style={styles.footnote}>
        No account? Ask your company’s admin.
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  topSpacer: {flexGrow: 1, maxHeight: 40},
  bottomSpacer: {flexGrow: 1},
  footnote: {textAlign: 'center'},
});
