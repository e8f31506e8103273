import type {LucideIcon} from 'lucide-react-native';
import {Pressable, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {MIN_TOUCH_TARGET, OPACITY, RADIUS, type Theme, type ToneColors} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {CountBadge} from './CountBadge';

type IconButtonVariant = 'plain' | 'subtle' | 'neutral' | 'tinted' | 'primary' | 'danger';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. A positive `badgeCount` is appended to it. */
  label: string;
  /** `plain` and `subtle` have no fill. */
  variant?: IconButtonVariant;
  /** The diameter. */
  size?: number;
  badgeCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

function getVariantColors(variant: IconButtonVariant, {colors, tones}: Theme): ToneColors {
  return {
    plain: {foreground: colors.text, background: 'transparent'},
    subtle: {foreground: colors.secondaryText, background: 'transparent'},
    neutral: tones.neutral,
    tinted: tones.info,
    primary: {foreground: colors.onPrimary, background: colors.primary},
    danger: {foreground: colors.onPrimary, background: colors.dangerFill},
  }[variant];
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  size = MIN_TOUCH_TARGET,
  badgeCount = 0,
  isDisabled,
  style,
  onPress,
}: IconButtonProps) {
  const {foreground, background} = getVariantColors(variant, useTheme());

  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        {width: size, height: size, backgroundColor: background},
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}>
      <Icon size={variant === 'subtle' ? 20 : size / 2} color={foreground} />
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <CountBadge count={badgeCount} variant="danger" />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill},
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
  badge: {position: 'absolute', top: 0, right: -2},
});
