import {Pressable, View} from 'react-native';

import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {AppText} from './AppText';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({label, isSelected, onPress}: ChipProps) {
  const styles = useStyles();

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={({pressed}) => [styles.touchTarget, pressed && styles.pressed]}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <AppText variant="captionStrong" style={isSelected && styles.selectedLabel}>
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  touchTarget: {minHeight: MIN_TOUCH_TARGET, justifyContent: 'center'},
  pressed: {opacity: 0.7},
  pill: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedPill: {borderColor: colors.primary, backgroundColor: colors.primary},
  selectedLabel: {color: colors.onPrimary},
}));
