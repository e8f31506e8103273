import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, Pressable, type StyleProp, type ViewStyle} from 'react-native';

import {MIN_TOUCH_TARGET, OPACITY, RADIUS, SPACING, type Theme} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

/** `danger` offers a destructive action; `dangerFilled` confirms it. */
type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'link' | 'danger' | 'dangerFilled';

interface ButtonProps {
  label: string;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

function getLabelColor(variant: ButtonVariant, {colors, tones}: Theme): string {
  return {
    primary: colors.onPrimary,
    secondary: colors.text,
    tinted: tones.info.foreground,
    link: tones.info.foreground,
    danger: tones.danger.foreground,
    dangerFilled: colors.onPrimary,
  }[variant];
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isBusy,
  isDisabled,
  style,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const color = getLabelColor(variant, useTheme());

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon size={18} color={color} />
      )}
      <AppText variant="bodyStrong" style={[styles.label, {color}]}>
        {label}
      </AppText>
    </Pressable>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  primary: {backgroundColor: colors.primary},
  secondary: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card},
  tinted: {minHeight: MIN_TOUCH_TARGET, backgroundColor: tones.info.background},
  link: {minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.md},
  danger: {borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card},
  dangerFilled: {backgroundColor: colors.dangerFill},
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
  label: {flexShrink: 1, textAlign: 'center'},
}));
