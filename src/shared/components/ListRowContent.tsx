import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CARD_PADDING} from '../constants/layout';
import {SPACING, type Tone} from '../constants/theme';
import {useIsLargeText} from '../hooks/useIsLargeText';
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
  /** The value of a setting. It ends the row, or follows the title at large text sizes. */
  value?: string;
  /** A status pill, positioned as `value` is. */
  pill?: ReactNode;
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
  pill,
  trailing,
}: ListRowContentProps) {
  const isLargeText = useIsLargeText();
  const numberOfLines = isLargeText ? maxLines * 2 : maxLines;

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
        {value && isLargeText ? <AppText tone="neutral">{value}</AppText> : null}
        {pill && isLargeText ? <View style={styles.stackedPill}>{pill}</View> : null}
      </View>
      {value && !isLargeText ? (
        <AppText tone="neutral" numberOfLines={numberOfLines} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {!isLargeText && pill}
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
  stackedPill: {alignItems: 'flex-start', paddingTop: SPACING.xs},
  value: {maxWidth: '55%', textAlign: 'right'},
});
