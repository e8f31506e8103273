import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type {Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {MIN_TOUCH_TARGET, RADIUS, SPACING, TYPOGRAPHY} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {useTheme} from '../hooks/useTheme';
import {IconButton} from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name and default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** Has the page color, so it belongs on a header, card or sheet. */
export function SearchField({label, ...inputProps}: SearchFieldProps) {
  const styles = useStyles();
  const {colors, isDark} = useTheme();

  return (
    <View style={styles.field}>
      <Search size={20} color={colors.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          variant="subtle"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.page,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontSize: TYPOGRAPHY.message.fontSize,
    color: colors.text,
  },
}));
