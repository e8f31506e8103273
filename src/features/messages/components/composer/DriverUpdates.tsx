import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Siren from 'lucide-react-native/icons/siren';
import Truck from 'lucide-react-native/icons/truck';
import {useRef} from 'react';
import {Pressable, View} from 'react-native';

import {getErrorMessage} from '@core/api/errorMessages';
import type {Conversation} from '@core/api/generated';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {useCurrentUser} from '@features/auth';
import {selectTargetLoadId} from '@features/loads';
import {queueMessage, type Destination} from '@features/outbox';
import {AppText} from '@shared/components/AppText';
import {OPACITY, RADIUS, SPACING, type Tone} from '@shared/constants/theme';
import {createStylesHook} from '@shared/hooks/createStylesHook';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import {useTheme} from '@shared/hooks/useTheme';
import {useToast} from '@shared/hooks/useToast';
import {formatClockTime} from '@shared/utils/time';

const UPDATES = [
  {label: 'Arrived', icon: MapPin},
  {label: 'Loaded', icon: PackageCheck},
  {label: 'Empty', icon: PackageOpen},
  {label: 'Departed', icon: Truck},
];

interface UpdateButtonProps {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

function UpdateButton({label, icon: Icon, tone, onPress}: UpdateButtonProps) {
  const styles = useStyles();
  const {tones} = useTheme();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [styles.button, pressed && styles.pressed]}>
      <Icon size={18} color={tones[tone ?? 'info'].foreground} />
      <AppText variant="pill" tone={tone}>
        {label}
      </AppText>
    </Pressable>
  );
}

interface DriverUpdatesProps {
  destination: Destination;
  conversation: Conversation | undefined;
}

/** A driver's one-tap messages in a load channel. The platform still owns the load's status. */
export function DriverUpdates({destination, conversation}: DriverUpdatesProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {haptics} = useDeviceServices();
  const showToast = useToast();
  const lastBodyRef = useRef('');
  const isDriver = useCurrentUser().role === 'driver';
  const loadId = useAppSelector(state => selectTargetLoadId(state, destination.target));

  if (!isDriver || !loadId || destination.parentId || conversation?.visibility === 'private') {
    return null;
  }

  function postUpdate(label: string) {
    // The body states the time, because a message queued without signal is stored later.
    const body = `${label} at ${formatClockTime(Date.now())}`;
    if (body === lastBodyRef.current) {
      return;
    }
    const code = dispatch(queueMessage(destination, {body, mentionIds: []}));
    if (code) {
      showToast(getErrorMessage({code}), 'error');
    } else {
      lastBodyRef.current = body;
      haptics.playFeedback('selection');
    }
  }

  return (
    <View role="group" aria-label="Quick updates" style={styles.row}>
      {UPDATES.map(update => (
        <UpdateButton key={update.label} {...update} onPress={() => postUpdate(update.label)} />
      ))}
      <UpdateButton
        label="Problem"
        icon={Siren}
        tone="danger"
        onPress={() => navigation.navigate('Escalate', {loadId})}
      />
    </View>
  );
}

const useStyles = createStylesHook(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, padding: SPACING.sm},
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pressed: {opacity: OPACITY.pressed},
}));
