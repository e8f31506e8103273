import FileLock from 'lucide-react-native/icons/file-lock';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';
import {IconTile} from '@shared/components/IconTile';
import {TextField} from '@shared/components/TextField';
import {SPACING} from '@shared/constants/theme';

interface PdfPasswordFormProps {
  wasRejected: boolean;
  onSubmit: (password: string) => void;
}

export function PdfPasswordForm({wasRejected, onSubmit}: PdfPasswordFormProps) {
  const [password, setPassword] = useState('');
  const submitPassword = () => onSubmit(password);

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.form}>
      <View style={styles.heading}>
        <IconTile icon={FileLock} tone="warning" />
        <View style={styles.texts}>
          <AppText role="heading" variant="title">
            This PDF needs a password
          </AppText>
          <AppText tone="neutral">Ask the person who sent it.</AppText>
        </View>
      </View>
      <TextField
        label="PDF password"
        value={password}
        error={wasRejected && !password ? 'That password didn’t open it. Try again.' : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      <Button label="Open PDF" onPress={submitPassword} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xl},
  heading: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  texts: {flex: 1},
});
