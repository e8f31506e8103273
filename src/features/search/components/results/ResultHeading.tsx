import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {HighlightedText} from '@core/api/generated';
import {AppText} from '@shared/components/AppText';
import {SPACING} from '@shared/constants/theme';

import {HighlightSpans} from './HighlightSpans';

interface ResultHeadingProps {
  leading: ReactNode;
  title: HighlightedText;
  subtitle: string;
  trailing?: ReactNode;
}

/** The title is never truncated, because its match can be at its end. */
export function ResultHeading({leading, title, subtitle, trailing}: ResultHeadingProps) {
  return (
    <View style={styles.heading}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText aria-label={title.text} variant="bodyStrong" style={styles.texts}>
            <HighlightSpans content={title} />
          </AppText>
          {trailing}
        </View>
        <AppText variant="caption" tone="neutral" numberOfLines={2}>
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md},
  texts: {flex: 1},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
