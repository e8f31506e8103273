import type {LucideIcon} from 'lucide-react-native';
import {Pressable, useWindowDimensions, View} from 'react-native';

import {MIN_TOUCH_TARGET, OPACITY, RADIUS, SPACING} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  /** Makes the chip a radio button, unless it has a `trailingIcon`. */
  isSelected?: boolean;
  /** Marks a chip that opens a menu or removes a filter. */
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

export function Chip({
  label,
  accessibleName,
  isSelected,
  trailingIcon: TrailingIcon,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const numberOfLines = useIsLargeText() ? 2 : 1;
  const maxWidth = useWindowDimensions().width - 2 * SPACING.lg;
  const color = isSelected ? colors.onPrimary : colors.text;
  const isRadio = isSelected !== undefined && !TrailingIcon;

  return (
    <Pressable
      role={isRadio ? 'radio' : 'button'}
      aria-label={accessibleName}
      aria-checked={isRadio ? isSelected : undefined}
      onPress={() => onPress()}
      style={({pressed}) => [styles.touchTarget, {maxWidth}, pressed && styles.pressed]}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText
          variant="captionStrong"
          numberOfLines={numberOfLines}
          style={[styles.label, {color}]}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={14} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  pressed: {opacity: OPACITY.pressed},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: {borderColor: colors.primary, backgroundColor: colors.primary},
  label: {flexShrink: 1, fontWeight: '500'},
}));
