import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {ActivityIndicator, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';
import {COMPACT_MAX_FONT_SCALE, SPACING} from '@shared/constants/theme';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import {useTheme} from '@shared/hooks/useTheme';
import type {RootState} from '@store/types';

import {setMuted} from '../services/sessionCommands';
import {selectIsSpeaking, selectStatus} from '../state/voiceSlice';
import {CallButton} from './CallButton';
import {LevelMeter} from './LevelMeter';

const MIN_REGULAR_WINDOW_HEIGHT = 700;
const REGULAR_SIZES = {meterHeight: 96, buttonSize: 76, spacing: SPACING.xl};
const COMPACT_SIZES = {meterHeight: 56, buttonSize: 60, spacing: SPACING.md};

function selectActivityLabel(state: RootState): string {
  if (selectIsSpeaking(state)) {
    return 'Command is speaking';
  }
  if (selectStatus(state) === 'connecting') {
    return state.voice.hasBeenLive ? 'Waiting for a connection' : 'You can start talking';
  }
  return state.voice.isMuted ? 'Command can’t hear you' : 'Listening';
}

interface ActivityDisplayProps {
  meterHeight: number;
}

function ActivityDisplay({meterHeight}: ActivityDisplayProps) {
  const {speech} = useDeviceServices();
  const {tones} = useTheme();
  const isSpeaking = useAppSelector(selectIsSpeaking);
  const status = useAppSelector(selectStatus);

  if (isSpeaking) {
    return (
      <Button
        icon={Volume2}
        label="Tap to interrupt"
        variant="secondary"
        onPress={speech.stopSpeaking}
      />
    );
  }
  if (status === 'connecting') {
    return <ActivityIndicator aria-label="Connecting" size="large" color={tones.info.foreground} />;
  }
  return <LevelMeter height={meterHeight} />;
}

interface VoiceControlsProps {
  onEnd: () => void;
}

export function VoiceControls({onEnd}: VoiceControlsProps) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isMuted = useAppSelector(state => state.voice.isMuted);
  const activityLabel = useAppSelector(selectActivityLabel);
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const {meterHeight, buttonSize, spacing} = isCompact ? COMPACT_SIZES : REGULAR_SIZES;

  return (
    <View style={[styles.controls, {paddingBottom: insets.bottom + spacing}]}>
      <View style={[styles.activity, {minHeight: meterHeight}]}>
        <ActivityDisplay meterHeight={meterHeight} />
      </View>
      <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {activityLabel}
      </AppText>
      <View style={[styles.buttons, {marginTop: spacing}]}>
        <CallButton
          icon={MicOff}
          label={isMuted ? 'Unmute' : 'Mute'}
          variant={isMuted ? 'selected' : 'neutral'}
          size={buttonSize}
          onPress={() => dispatch(setMuted(!isMuted))}
        />
        <CallButton
          icon={PhoneOff}
          label="End"
          variant="danger"
          size={buttonSize}
          onPress={onEnd}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {alignItems: 'center', paddingHorizontal: SPACING.lg},
  activity: {justifyContent: 'center'},
  buttons: {flexDirection: 'row', gap: SPACING.xl + SPACING.xxl},
});
