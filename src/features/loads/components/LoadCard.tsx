import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import {memo} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import type {Load} from '@core/api/generated';
import {useCurrentOrg, useCurrentUser} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {Divider} from '@shared/components/Divider';
import {StatusPill} from '@shared/components/StatusPill';
import {SPACING} from '@shared/constants/theme';
import {useAppSelector} from '@shared/hooks/useAppStore';
import {useTheme} from '@shared/hooks/useTheme';
import {formatContainerNumber, formatLane} from '@shared/utils/freight';

import {getOrgToday} from '../services/deadlines';
import {describeTiming} from '../services/loadLabels';
import {selectNeedsMe} from '../state/selectors';
import {LoadStatusPills} from './LoadStatusPills';

interface LoadCardProps {
  load: Load;
  /** Epoch milliseconds, from `useCurrentTime`. */
  now: number;
  style?: StyleProp<ViewStyle>;
}

function LoadCardView({load, now, style}: LoadCardProps) {
  const navigation = useNavigation();
  const {tones} = useTheme();
  const isOwn = useCurrentUser().id === load.driverId;
  const needsMe = useAppSelector(state => selectNeedsMe(state, load.id));
  const timing = describeTiming(load, now, getOrgToday(useCurrentOrg().timeZone, now));
  const timingTone = timing.tone ?? 'neutral';
  const TimingIcon = timing.tone ? CalendarClock : Clock;

  return (
    <Card
      style={[styles.card, style]}
      onPress={() => navigation.navigate('LoadDetail', {loadId: load.id})}>
      <View style={styles.summary}>
        <View style={styles.heading}>
          <AppText variant="title" style={styles.reference}>
            {load.reference}
          </AppText>
          <LoadStatusPills load={load} />
        </View>
        <AppText>{formatLane(load.lane)}</AppText>
        <AppText variant="caption" tone="neutral">
          {[formatContainerNumber(load.container), load.customerName].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <Divider />
      <View style={styles.footer}>
        <TimingIcon size={16} color={tones[timingTone].foreground} />
        <AppText
          variant={timing.tone ? 'captionStrong' : 'caption'}
          tone={timingTone}
          style={styles.timing}>
          {timing.text}
        </AppText>
        {needsMe && <StatusPill label="Needs you" tone="info" />}
        {isOwn && !needsMe && <StatusPill label="Your load" />}
      </View>
    </Card>
  );
}

/** Opens the load's detail when pressed. */
export const LoadCard = memo(LoadCardView);

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  summary: {gap: SPACING.xs},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  reference: {flexShrink: 1},
  footer: {minHeight: SPACING.xl, flexDirection: 'row', alignItems: 'center', gap: 6},
  timing: {flex: 1},
});
