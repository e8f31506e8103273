import moment from 'moment';
import {StyleSheet, View} from 'react-native';

import {AppText} from '@shared/components/AppText';
import {HeaderBar} from '@shared/components/HeaderBar';
import {COMPACT_MAX_FONT_SCALE, SPACING, type Tone} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useCurrentTime} from '@shared/hooks/useCurrentTime';

import {selectActiveSession, selectStatus} from '../state/voiceSlice';
import type {VoiceSession} from '../types';

const CLOCK_INTERVAL_MS = 500;

const STATUS_LABELS: Record<VoiceSession['state'], {label: string; tone: Tone}> = {
  connecting: {label: 'Connecting…', tone: 'neutral'},
  live: {label: 'Live', tone: 'success'},
  muted: {label: 'Muted', tone: 'warning'},
  ended: {label: 'Ended', tone: 'neutral'},
  failed: {label: 'Failed', tone: 'danger'},
};
const RECONNECTING_LABEL = {label: 'Reconnecting', tone: 'warning'} as const;

export function VoiceHeader() {
  const status = useAppSelector(selectStatus);
  const session = useAppSelector(selectActiveSession);
  const hasBeenLive = useAppSelector(state => state.voice.hasBeenLive);
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);

  const {label, tone} =
    status === 'connecting' && hasBeenLive ? RECONNECTING_LABEL : STATUS_LABELS[status];
  const elapsedMs = session && hasBeenLive ? Math.max(currentTime - session.startTimeMs, 0) : null;

  return (
    <HeaderBar>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          Command assistant
        </AppText>
        <AppText
          variant="caption"
          tone={tone}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.status}>
          {elapsedMs === null ? label : `${label} · ${moment.utc(elapsedMs).format('m:ss')}`}
        </AppText>
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titles: {minHeight: 52, alignItems: 'center', justifyContent: 'center', padding: SPACING.xs},
  status: {fontVariant: ['tabular-nums']},
});
