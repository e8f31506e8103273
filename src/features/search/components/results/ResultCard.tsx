import {memo} from 'react';
import {StyleSheet} from 'react-native';

import type {SearchResult} from '@core/api/generated';
import {Card} from '@shared/components/Card';
import {SPACING} from '@shared/constants/theme';

import {ActionResult} from './ActionResult';
import {FileResult} from './FileResult';
import {LoadResult} from './LoadResult';
import {MessageResult} from './MessageResult';

interface ResultCardProps {
  result: SearchResult;
  onPress: () => void;
}

/** Memoized, so that a keystroke does not render the previous results again. */
const ResultContent = memo(({result}: Pick<ResultCardProps, 'result'>) => {
  if (result.file) {
    return <FileResult result={result} file={result.file} />;
  }
  if (result.load) {
    return <LoadResult result={result} load={result.load} />;
  }
  if (result.action) {
    return <ActionResult result={result} action={result.action} />;
  }
  return result.source && <MessageResult result={result} source={result.source} />;
});

export function ResultCard({result, onPress}: ResultCardProps) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <ResultContent result={result} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, marginBottom: SPACING.md},
});
