import {StyleSheet} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {TYPOGRAPHY} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {TranscriptLine} from './TranscriptLine';

/** Shows the utterance in progress, or that the assistant has not answered yet. */
export function PendingLine() {
  const partialText = useAppSelector(state => state.voice.partialText);
  const isReplyPending = useAppSelector(state => state.voice.entries.at(-1)?.speaker === 'user');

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
  return isReplyPending ? (
    <TranscriptLine speaker="operator" isDimmed>
      Working on it…
    </TranscriptLine>
  ) : null;
}

const styles = StyleSheet.create({
  leadingWords: {fontWeight: TYPOGRAPHY.bodyStrong.fontWeight},
});
