import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {CARD_PADDING} from '../constants/layout';
import {COMPACT_MAX_FONT_SCALE, SPACING, type Tone} from '../constants/theme';
import {AppText} from './AppText';

export interface ListRowContentProps {
  /** A string, or nested `AppText` spans. */
  title: ReactNode;
  subtitle?: ReactNode;
  titleVariant?: 'body' | 'bodyStrong';
  titleTone?: Tone;
  /** The line limit of `title` and of `subtitle`, doubled at large text sizes. 0 is no limit. */
  maxLines?: number;
  leading?: ReactNode;
  /** Secondary text at the end of the row, such as the value of a setting. */
  value?: string;
  trailing?: ReactNode;
}

export function ListRowContent({
  title,
  subtitle,
  titleVariant = 'bodyStrong',
  titleTone,
  maxLines = 1,
  leading,
  value,
  trailing,
}: ListRowContentProps) {
  const {fontScale} = useWindowDimensions();
  const numberOfLines = fontScale > COMPACT_MAX_FONT_SCALE ? maxLines * 2 : maxLines;

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant={titleVariant} tone={titleTone} numberOfLines={numberOfLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="neutral" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText tone="neutral" numberOfLines={numberOfLines} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 11,
  },
  texts: {flex: 1, gap: 1},
  value: {maxWidth: '55%', textAlign: 'right'},
});
