import {View} from 'react-native';

import {COMPACT_MAX_FONT_SCALE, RADIUS} from '../constants/theme';
import {createStylesHook} from '../hooks/createStylesHook';
import {formatCount} from '../utils/numbers';
import {AppText} from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  /** Nothing is rendered for 0. */
  count: number;
  isMention?: boolean;
  variant?: 'primary' | 'danger';
}

export function CountBadge({count, isMention, variant = 'primary'}: CountBadgeProps) {
  const styles = useStyles();

  if (count <= 0) {
    return null;
  }
  const countText = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count;
  return (
    <View
      role="img"
      aria-label={isMention ? formatCount(count, 'mention') : `${count} unread`}
      style={[styles.badge, styles[variant]]}>
      <AppText
        variant="pill"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.count}>
        {isMention ? `@ ${countText}` : countText}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  badge: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  primary: {backgroundColor: colors.primary},
  danger: {backgroundColor: colors.dangerFill},
  count: {fontWeight: '700', color: colors.onPrimary},
}));
