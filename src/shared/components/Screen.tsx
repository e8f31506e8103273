import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../hooks/useTheme';
import {BottomActionBar} from './BottomActionBar';

export interface ScreenProps {
  /** Without a header, the content starts below the status bar. */
  header?: ReactNode;
  /** Shown in a `BottomActionBar`. */
  footer?: ReactNode;
  background?: 'page' | 'card';
  children: ReactNode;
}

export function Screen({header, footer, background = 'page', children}: ScreenProps) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: header ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeAreaPadding, {backgroundColor: colors[background]}]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer ? <BottomActionBar>{footer}</BottomActionBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
