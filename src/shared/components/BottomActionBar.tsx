import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';

interface BottomActionBarProps {
  children: ReactNode;
}

export function BottomActionBar({children}: BottomActionBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return <View style={[styles.bar, {paddingBottom: insets.bottom + SPACING.md}]}>{children}</View>;
}

const useStyles = createStylesHook(({colors}) => ({
  bar: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
