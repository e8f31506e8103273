import type {LucideIcon} from 'lucide-react-native';
import {Pressable, StyleSheet, View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {COMPACT_MAX_FONT_SCALE, OPACITY, RADIUS, SPACING} from '@shared/constants/theme';
import {useTheme} from '@shared/hooks/useTheme';

interface CallButtonProps {
  icon: LucideIcon;
  label: string;
  variant: 'neutral' | 'selected' | 'danger';
  /** The diameter. */
  size: number;
  onPress: () => void;
}

export function CallButton({icon: Icon, label, variant, size, onPress}: CallButtonProps) {
  const {colors} = useTheme();
  const {iconColor, ...circleColors} = {
    neutral: {iconColor: colors.text, backgroundColor: colors.card, borderColor: colors.border},
    selected: {iconColor: colors.page, backgroundColor: colors.text, borderColor: colors.text},
    danger: {
      iconColor: colors.onPrimary,
      backgroundColor: colors.dangerFill,
      borderColor: colors.dangerFill,
    },
  }[variant];

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <View aria-hidden style={[styles.circle, circleColors, {width: size, height: size}]}>
        <Icon size={size * 0.42} color={iconColor} />
      </View>
      <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: SPACING.sm},
  pressed: {opacity: OPACITY.pressed},
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
