import {StyleSheet, View} from 'react-native';

import type {Load, SearchResult} from '@core/api/generated';
import {LoadStatusPills} from '@features/loads';
import {AppText} from '@shared/components/AppText';
import {SPACING} from '@shared/constants/theme';
import {formatTimeAgo} from '@shared/utils/time';

import {HighlightSpans} from './HighlightSpans';

interface LoadResultProps {
  result: SearchResult;
  load: Load;
}

export function LoadResult({result: {title, snippet}, load}: LoadResultProps) {
  return (
    <View style={styles.content}>
      <View style={styles.titleRow}>
        <AppText variant="title" style={styles.title}>
          <HighlightSpans content={title} />
        </AppText>
        <LoadStatusPills load={load} />
      </View>
      {snippet && (
        <AppText>
          <HighlightSpans content={snippet} />
        </AppText>
      )}
      <AppText variant="caption" tone="neutral">
        Updated {formatTimeAgo(load.updatedAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.xs},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs},
  title: {flexGrow: 1, flexShrink: 1},
});
