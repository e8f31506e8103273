import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {SPACING, type Tone} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

interface EmptyListNoticeProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Render it in a `ScrollScreen` or as a `ListEmptyComponent`, so that large text can scroll. */
export function EmptyListNotice({
  icon: Icon,
  tone = 'info',
  title,
  message,
  children,
}: EmptyListNoticeProps) {
  const styles = useStyles();
  const {tones} = useTheme();

  return (
    <View style={styles.notice}>
      <View aria-hidden style={styles.tile}>
        <Icon size={44} color={tones[tone].foreground} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText tone="neutral" style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  notice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
  },
  tile: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  text: {maxWidth: '100%', textAlign: 'center'},
  actions: {maxWidth: '100%', gap: SPACING.md, marginTop: SPACING.md},
}));
