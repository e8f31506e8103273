import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {RADIUS, SHADOWS, SPACING, type Tone} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useTheme} from '@shared/hooks/useTheme';

interface MessageCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  children: ReactNode;
}

/** Replaces the bubble of a message that has a state. */
export function MessageCard({icon: Icon, tone, title, children}: MessageCardProps) {
  const styles = useStyles();
  const {foreground, background} = useTheme().tones[tone];

  return (
    <View style={styles.card}>
      <View style={[styles.header, {backgroundColor: background}]}>
        <Icon size={16} color={foreground} />
        <AppText variant="captionStrong" tone={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  card: {
    alignSelf: 'stretch',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  title: {flex: 1},
  content: {gap: SPACING.sm, padding: SPACING.md},
}));
