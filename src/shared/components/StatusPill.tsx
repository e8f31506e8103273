import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, RADIUS, SPACING, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function StatusPill({label, tone = 'neutral', icon: Icon}: StatusPillProps) {
  const {foreground, background} = useTheme().tones[tone];

  return (
    <View style={[styles.pill, {backgroundColor: background}]}>
      {Icon && <Icon size={13} color={foreground} />}
      <AppText
        variant="pill"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  label: {flexShrink: 1},
});
