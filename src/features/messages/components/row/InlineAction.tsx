import {Pressable, StyleSheet} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {MIN_TOUCH_TARGET, OPACITY, SPACING} from '@shared/constants/theme';

interface InlineActionProps {
  label: string;
  /** Secondary text after `label`. */
  detail?: string;
  onPress: () => void;
}

/** A text button under a bubble. Its touch target is taller than the line that it occupies. */
export function InlineAction({label, detail, onPress}: InlineActionProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.action, pressed && styles.pressed]}>
      <AppText variant="captionStrong" tone="info">
        {label}
        {detail ? (
          <AppText variant="caption" tone="neutral" style={styles.detail}>{`  ${detail}`}</AppText>
        ) : null}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -SPACING.md,
  },
  detail: {fontWeight: '400'},
  pressed: {opacity: OPACITY.pressed},
});
