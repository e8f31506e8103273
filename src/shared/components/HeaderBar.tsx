import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStylesHook} from '../hooks/createStylesHook';

interface HeaderBarProps {
  children: ReactNode;
}

/** The surface of every header. It extends under the status bar. */
export function HeaderBar({children}: HeaderBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return <View style={[styles.bar, {paddingTop: insets.top}]}>{children}</View>;
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card},
}));
