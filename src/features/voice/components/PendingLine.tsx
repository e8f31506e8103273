import {StyleSheet, View} from 'react-native';

import {OperatorWorkingIndicator} from '@features/operators';
import {AppText} from '@shared/components/AppText';
import {TYPOGRAPHY} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {TranscriptLine} from './TranscriptLine';

/** Shows the utterance in progress, or that the assistant has not answered yet. */
export function PendingLine() {
  const partialText = useAppSelector(state => state.voice.partialText);
  const lastEntry = useAppSelector(state => state.voice.entries.at(-1));

  if (partialText) {
    // The recognizer is least sure of the last word.
    const lastWordIndex = partialText.lastIndexOf(' ') + 1;
    return (
      <TranscriptLine speaker="user">
        <AppText variant="transcript" style={styles.leadingWords}>
          {partialText.slice(0, lastWordIndex)}
        </AppText>
        <AppText variant="transcript" tone="neutral">
          {`${partialText.slice(lastWordIndex)}…`}
        </AppText>
      </TranscriptLine>
    );
  }
  return lastEntry?.speaker === 'user' ? (
    <View style={styles.indicator}>
      <OperatorWorkingIndicator operatorName="Command" requestedAt={lastEntry.at} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  indicator: {alignItems: 'flex-start'},
  leadingWords: {fontWeight: TYPOGRAPHY.bodyStrong.fontWeight},
});
