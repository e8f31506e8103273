import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@shared/components/AppText';

import type {TranscriptEntry} from '../types';

const SPEAKERS = {
  user: {name: 'You', tone: 'info'},
  operator: {name: 'Command', tone: 'operator'},
} as const;

interface TranscriptLineProps {
  speaker: TranscriptEntry['speaker'];
  isDimmed?: boolean;
  children: ReactNode;
}

export function TranscriptLine({speaker, isDimmed, children}: TranscriptLineProps) {
  const {name, tone} = SPEAKERS[speaker];

  return (
    <View>
      <AppText variant="captionStrong" tone={isDimmed ? 'neutral' : tone}>
        {name}
      </AppText>
      <AppText variant="transcript" tone={isDimmed ? 'neutral' : undefined}>
        {children}
      </AppText>
    </View>
  );
}
