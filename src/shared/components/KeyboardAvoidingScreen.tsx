import {KeyboardAvoidingView} from 'react-native-keyboard-controller';

import {createStylesHook} from '../hooks/createStylesHook';
import {useBottomInset} from '../hooks/useBottomInset';
import {Screen, type ScreenProps} from './Screen';

/**
 * A screen that shrinks above the keyboard, which covers its bottom safe area padding. It must
 * start at the top of the window, with no navigator header above it.
 */
export function KeyboardAvoidingScreen(props: ScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.frame}>
      <Screen {...props} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.card},
}));
