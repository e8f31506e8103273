import {StyleSheet} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {SPACING} from '../constants/theme';
import {useContentPadding} from '../hooks/useContentPadding';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {Screen, type ScreenProps} from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
}

export function ScrollScreen({onRefresh, children, ...screenProps}: ScrollScreenProps) {
  const contentPadding = useContentPadding({hasFooter: Boolean(screenProps.footer)});
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, contentPadding]}>
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.lg},
});
