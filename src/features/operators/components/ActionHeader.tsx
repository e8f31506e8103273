import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {CARD_PADDING} from '@shared/constants/layout';
import {SPACING} from '@shared/constants/theme';
import {useTheme} from '@shared/hooks/useTheme';

import type {StatusAppearance} from '../services/actionStatus';

interface ActionHeaderProps extends StatusAppearance {
  isBusy: boolean;
}

export function ActionHeader({label, tone, icon: Icon, isBusy}: ActionHeaderProps) {
  const {colors, tones} = useTheme();
  // The neutral tone's background equals the page color, which would hide the card's top edge.
  const {foreground, background} =
    tone === 'neutral' ? {foreground: colors.text, background: colors.border} : tones[tone];

  return (
    <View style={[styles.header, {backgroundColor: background}]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        <Icon size={18} color={foreground} />
      )}
      <AppText aria-live="polite" variant="bodyStrong" style={[styles.label, {color: foreground}]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  label: {flex: 1},
});
