import type {ReactNode} from 'react';
import {Pressable, View, type StyleProp, type ViewStyle} from 'react-native';

import {CARD_PADDING} from '../constants/layout';
import {OPACITY, RADIUS, SHADOWS} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';

interface CardProps {
  /** The accessible name of a pressable card. Defaults to its text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
  children: ReactNode;
}

export function Card({label, style, onPress, children}: CardProps) {
  const styles = useStyles();

  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({pressed}) => [styles.card, style, pressed && styles.pressed]}>
      {children}
    </Pressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    padding: CARD_PADDING,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  pressed: {opacity: OPACITY.pressed},
}));
