import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../constants/theme';
import {useContentPadding} from '../hooks/useContentPadding';
import {BottomActionBar} from './BottomActionBar';
import {Screen, type ScreenProps} from './Screen';

/** Space under the focused field for a submit button that follows it in the content. */
const INLINE_BUTTON_CLEARANCE = 112;

/** A scrolling screen whose focused field and `footer` stay above the keyboard. */
export function FormScreen({footer, children, ...screenProps}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding({hasFooter: Boolean(footer)});
  const [footerHeight, setFooterHeight] = useState(0);
  // The open keyboard covers the footer's safe area padding.
  const footerOverlap = footer ? Math.max(footerHeight - insets.bottom, 0) : 0;

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerOverlap + (footer ? SPACING.xxl : INLINE_BUTTON_CLEARANCE)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding]}>
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{opened: insets.bottom}}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <BottomActionBar>{footer}</BottomActionBar>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingTop: SPACING.lg},
  fields: {flexGrow: 1, gap: SPACING.md},
});
