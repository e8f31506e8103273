import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {ActivityIndicator, Pressable, StyleSheet, View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {MIN_TOUCH_TARGET, OPACITY, RADIUS, SPACING, type Tone} from '@shared/constants/theme';
import {useTheme} from '@shared/hooks/useTheme';

interface OperatorStatusChipProps {
  label: string;
  /** A second line. */
  detail?: string;
  tone?: Tone;
  /** Defaults to a spinner. */
  icon?: LucideIcon;
  onPress?: () => void;
}

/** The state of a request to an operator, shown under the request's message. */
export function OperatorStatusChip({
  label,
  detail,
  tone = 'operator',
  icon: Icon,
  onPress,
}: OperatorStatusChipProps) {
  const {foreground, background} = useTheme().tones[tone];
  const content = (
    <View style={[styles.chip, {backgroundColor: background}]}>
      {Icon ? (
        <Icon size={16} color={foreground} />
      ) : (
        <ActivityIndicator aria-hidden color={foreground} />
      )}
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="captionStrong" tone={tone}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone={tone}>
            {detail}
          </AppText>
        )}
      </View>
      {onPress && <ChevronRight size={16} color={foreground} />}
    </View>
  );

  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({pressed}) => [styles.touchTarget, pressed && styles.pressed]}>
      {content}
    </Pressable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: {opacity: OPACITY.pressed},
  chip: {
    minHeight: 36,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.bubble,
  },
  texts: {flexShrink: 1},
});
