import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {SPACING, type Tone} from '@shared/constants/theme';
import {useTheme} from '@shared/hooks/useTheme';

interface StatusLabelProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
}

export function StatusLabel({icon: Icon, label, tone = 'neutral'}: StatusLabelProps) {
  const {tones} = useTheme();

  return (
    <View style={styles.row}>
      <Icon size={14} color={tones[tone].foreground} />
      <AppText variant="caption" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  label: {flexShrink: 1},
});
