import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactNode} from 'react';
import {TextInput, View} from 'react-native';

import {IconButton} from '@shared/components/IconButton';
import {MIN_TOUCH_TARGET, RADIUS, SPACING, TYPOGRAPHY} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useIsLargeText} from '@shared/hooks/useIsLargeText';
import {useTheme} from '@shared/hooks/useTheme';

interface OperatorRequestFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  /** Replaces the send button while the field is empty. */
  idleAction?: ReactNode;
  isSubmitDisabled?: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function OperatorRequestField({
  label,
  placeholder = label,
  value,
  idleAction,
  isSubmitDisabled,
  onChangeText,
  onSubmit,
}: OperatorRequestFieldProps) {
  const styles = useStyles();
  const {colors, tones, isDark} = useTheme();
  // With large text, the placeholder needs the icon's width.
  const hasIcon = !useIsLargeText();
  const isEmpty = value.trim() === '';
  const canSubmit = !isEmpty && !isSubmitDisabled;

  return (
    <View style={styles.field}>
      {hasIcon && <Sparkles size={20} color={tones.operator.foreground} />}
      <TextInput
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        enterKeyHint="send"
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={canSubmit ? () => onSubmit() : undefined}
        style={[styles.input, hasIcon && styles.inputAfterIcon]}
      />
      {isEmpty && idleAction ? (
        idleAction
      ) : (
        <IconButton
          icon={ArrowUp}
          label="Send request"
          variant={canSubmit ? 'primary' : 'tinted'}
          isDisabled={!canSubmit}
          onPress={onSubmit}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 0,
    paddingRight: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  inputAfterIcon: {paddingLeft: SPACING.sm},
}));
