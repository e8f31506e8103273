import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING, type Tone} from '../constants/theme';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {Button} from './Button';

interface NoticeBannerProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Bold text before `message`. */
  title?: string;
  message: string;
  action?: {label: string; onPress: () => void};
  /** Set inside padded content. By default the banner spans the screen under the header. */
  isRounded?: boolean;
}

export function NoticeBanner({
  icon: Icon,
  tone = 'warning',
  title,
  message,
  action,
  isRounded,
}: NoticeBannerProps) {
  const {foreground, background} = useTheme().tones[tone];

  return (
    <View style={[styles.banner, isRounded && styles.rounded, {backgroundColor: background}]}>
      <Icon size={16} color={foreground} />
      <AppText
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        variant="caption"
        tone={tone}
        style={styles.text}>
        {title ? <AppText variant="captionStrong" tone={tone}>{`${title} `}</AppText> : null}
        {message}
      </AppText>
      {action && <Button variant="link" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  rounded: {borderRadius: RADIUS.tile},
  text: {flex: 1, paddingVertical: 10},
  action: {marginRight: -SPACING.md},
});
