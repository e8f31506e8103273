import {Fragment, useRef} from 'react';
import {Pressable, ScrollView, StyleSheet} from 'react-native';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {useMessageList} from '@features/messages';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {ApprovalCards} from './ApprovalCards';
import {EmptyTranscript} from './EmptyTranscript';
import {PendingLine} from './PendingLine';
import {TranscriptLine} from './TranscriptLine';

interface TranscriptProps {
  conversationId: string;
  isClosed: boolean;
}

export function Transcript({conversationId, isClosed}: TranscriptProps) {
  const {speech} = useDeviceServices();
  const entries = useAppSelector(state => state.voice.entries);
  const {messages} = useMessageList(conversationId, null, undefined);
  const scrollRef = useRef<ScrollView>(null);
  const scrollToEnd = () => scrollRef.current?.scrollToEnd({animated: false});

  return (
    <ScrollView
      ref={scrollRef}
      role="region"
      aria-label="Transcript"
      tabIndex={0}
      onLayout={scrollToEnd}
      onContentSizeChange={scrollToEnd}
      contentContainerStyle={styles.content}>
      {/* A tap anywhere interrupts speech. Screen readers use the button in VoiceControls. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={speech.stopSpeaking}
        style={styles.lines}>
        {entries.length === 0 && <EmptyTranscript />}
        {entries.map(({index, speaker, text, messageId}) => (
          <Fragment key={index}>
            <TranscriptLine speaker={speaker} isDimmed={index < entries.length - 1}>
              {text}
            </TranscriptLine>
            <ApprovalCards message={messages.find(message => message.id === messageId)} />
          </Fragment>
        ))}
        {!isClosed && <PendingLine />}
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  lines: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
});
