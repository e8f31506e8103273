import {StyleSheet, View} from 'react-native';

import type {Load, SearchResult} from '@core/api/generated';
import {LoadStatusPills} from '@features/loads';
import {AppText} from '@shared/components/AppText';
import {Divider} from '@shared/components/Divider';
import {SPACING} from '@shared/constants/theme';
import {formatContainerNumber, formatLane} from '@shared/utils/freight';
import {formatTimeAgo} from '@shared/utils/time';

import {highlightField} from '../../services/highlights';
import {HighlightSpans} from './HighlightSpans';

interface LoadResultProps {
  result: SearchResult;
  load: Load;
}

export function LoadResult({result: {title, snippet}, load}: LoadResultProps) {
  const details = snippet ?? {text: '', highlights: []};
  const renderField = (text: string, formattedText?: string) => (
    <HighlightSpans content={highlightField(details, text, formattedText)} />
  );

  return (
    <>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="title" style={styles.title}>
            <HighlightSpans content={title} />
          </AppText>
          <LoadStatusPills load={load} />
        </View>
        <AppText>{renderField(load.lane, formatLane(load.lane))}</AppText>
        <AppText variant="caption" tone="neutral">
          {renderField(load.container, formatContainerNumber(load.container))}
          {load.container && load.customerName && ' · '}
          {load.customerName && renderField(load.customerName)}
        </AppText>
      </View>
      <Divider />
      <AppText variant="caption" tone="neutral">
        {load.stuckReason && <>{renderField(load.stuckReason)} · </>}
        Updated {formatTimeAgo(load.updatedAt)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.xs},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.xs},
  title: {flexGrow: 1, flexShrink: 1},
});
