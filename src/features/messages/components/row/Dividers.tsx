import {View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {SPACING} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';
import {formatCount} from '@shared/utils/numbers';
import {formatDay} from '@shared/utils/time';

interface DayDividerProps {
  time: string;
}

export function DayDivider({time}: DayDividerProps) {
  const styles = useStyles();
  const now = useCurrentTime();

  return (
    <AppText variant="captionStrong" tone="neutral" style={styles.day}>
      {formatDay(time, now)}
    </AppText>
  );
}

export function UnreadDivider() {
  const styles = useStyles();

  return (
    <View style={styles.divider}>
      <View style={[styles.rule, styles.unreadRule]} />
      <AppText variant="captionStrong" tone="danger">
        New
      </AppText>
    </View>
  );
}

interface RepliesDividerProps {
  replyCount: number;
}

export function RepliesDivider({replyCount}: RepliesDividerProps) {
  const styles = useStyles();

  return (
    <View style={styles.divider}>
      <AppText variant="captionStrong" tone="neutral">
        {replyCount > 0 ? formatCount(replyCount, 'reply', 'replies') : 'No replies yet'}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = createStylesHook(({colors, tones}) => ({
  day: {paddingTop: SPACING.lg, textAlign: 'center'},
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  rule: {flex: 1, height: 1, backgroundColor: colors.border},
  unreadRule: {backgroundColor: tones.danger.foreground},
}));
