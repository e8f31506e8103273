import type {LucideIcon} from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {CARD_PADDING} from '../constants/layout';
import {RADIUS, SPACING, TYPOGRAPHY} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {IconButton} from './IconButton';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: LucideIcon;
  error?: string;
  ref?: Ref<TextInput>;
}

/** `secureTextEntry` adds a button that reveals the text. */
export function TextField({
  label,
  icon: Icon,
  error,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" tone="neutral" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.box}>
        <View
          style={[
            styles.border,
            isFocused && styles.focusedBorder,
            Boolean(error) && styles.invalidBorder,
          ]}
        />
        {Icon && (
          <View style={styles.icon}>
            <Icon size={18} color={colors.secondaryText} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            variant="subtle"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  field: {gap: SPACING.sm},
  label: {paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.card,
  },
  // A separate layer, so that a change of border width does not move the text.
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focusedBorder: {borderWidth: 2, borderColor: colors.primary},
  invalidBorder: {borderColor: tones.danger.foreground},
  icon: {marginLeft: CARD_PADDING, marginRight: -SPACING.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
    fontSize: TYPOGRAPHY.message.fontSize,
    color: colors.text,
  },
  multilineInput: {minHeight: 104, maxHeight: 200, textAlignVertical: 'top'},
}));
