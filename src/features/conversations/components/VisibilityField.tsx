import {Pressable, View} from 'react-native';

import type {Visibility} from '@core/api/generated';
import {useCurrentOrg} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {OPACITY, RADIUS, SHADOWS, SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';

interface VisibilityFieldProps {
  visibility: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityField({visibility, onChange}: VisibilityFieldProps) {
  const styles = useStyles();
  const org = useCurrentOrg();
  const options = [
    {value: 'public', label: 'Public', description: `Everyone at ${org.name}`},
    {value: 'private', label: 'Private', description: 'Only people you add'},
  ] as const;

  return (
    <View role="radiogroup" aria-label="Who can see it" style={styles.options}>
      {options.map(({value, label, description}) => {
        const isSelected = value === visibility;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={({pressed}) => [
              styles.option,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}>
            <AppText variant="bodyStrong" tone={isSelected ? 'info' : undefined}>
              {label}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {description}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  options: {flexDirection: 'row', gap: SPACING.sm},
  option: {
    flex: 1,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: tones.info.background},
  pressed: {opacity: OPACITY.pressed},
}));
