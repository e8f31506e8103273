import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {OfflineBanner} from '@features/auth';
import {Screen} from '@shared/components/Screen';
import {createStylesHook} from '@shared/hooks/createStylesHook';

interface ChatScreenProps {
  header: ReactNode;
  children: ReactNode;
}

/** A screen that shrinks above the keyboard, which covers the composer's safe area padding. */
export function ChatScreen({header, children}: ChatScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}>
      <Screen header={header}>
        <OfflineBanner message="Messages send when you’re back." />
        {children}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.card},
}));
