import {Pressable, StyleSheet, View} from 'react-native';

import {MIN_TOUCH_TARGET, OPACITY, SPACING} from '../constants/theme';
import {AppText} from './AppText';

interface SectionLabelProps {
  title: string;
  action?: {label: string; onPress: () => void};
  /** Set in a list whose rows have no gap. By default the label offsets a screen's content gap. */
  isInList?: boolean;
}

export function SectionLabel({title, action, isInList}: SectionLabelProps) {
  return (
    <View style={[styles.row, !isInList && styles.gapOffset]}>
      <AppText role="heading" variant="captionStrong" tone="neutral" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Pressable
          role="button"
          accessibilityHint={title}
          onPress={() => action.onPress()}
          style={({pressed}) => [styles.action, pressed && styles.pressed]}>
          <AppText variant="captionStrong" tone="info">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  gapOffset: {marginVertical: -SPACING.md},
  title: {flex: 1, paddingTop: SPACING.md, paddingBottom: SPACING.sm},
  action: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
  },
  pressed: {opacity: OPACITY.pressed},
});
