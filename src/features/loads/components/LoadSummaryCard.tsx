import Copy from 'lucide-react-native/icons/copy';
import {StyleSheet, View} from 'react-native';

import type {Load} from '@core/api/generated';
import {useDeviceServices} from '@core/device/DeviceServicesContext';
import {useCurrentOrg} from '@features/auth';
import {AppText} from '@shared/components/AppText';
import {Card} from '@shared/components/Card';
import {IconButton} from '@shared/components/IconButton';
import {SPACING, type Tone} from '@shared/constants/theme';
import {useIsLargeText} from '@shared/hooks/useIsLargeText';
import {useToast} from '@shared/hooks/useToast';
import {formatContainerNumber, formatLane} from '@shared/utils/freight';
import {formatDay, formatDayAndTime} from '@shared/utils/time';

import {getDeadlineTone, getOrgToday, isOpen, listDeadlines} from '../services/deadlines';
import {LoadStatusPills} from './LoadStatusPills';

interface LoadField {
  label: string;
  value: string | null;
  tone?: Tone;
}

/** Leaves out the optional fields that the platform did not send. */
function listFields(load: Load, now: number, orgToday: number): LoadField[] {
  const formatTime = (time: string | null) => time && formatDayAndTime(time, now);
  const isAppointmentShown = !isOpen(load) || load.appointmentAt !== load.eta;

  return [
    {label: 'Lane', value: formatLane(load.lane)},
    {label: 'Customer', value: load.customerName},
    {label: 'ETA', value: isOpen(load) ? (formatTime(load.eta) ?? 'Not set') : null},
    {label: 'Appointment', value: isAppointmentShown ? formatTime(load.appointmentAt) : null},
    ...listDeadlines(load).map(deadline => ({
      label: deadline.label,
      value: formatDay(deadline.date, orgToday),
      tone: getDeadlineTone(deadline, orgToday),
    })),
    {label: 'Out-gate', value: formatTime(load.outGateAt)},
    {label: 'Arrived', value: formatTime(load.arrivedAt)},
    {label: 'Departed', value: formatTime(load.departedAt)},
    {label: 'Empty returned', value: formatTime(load.inGateAt)},
  ].filter(field => field.value);
}

interface LoadSummaryCardProps {
  load: Load;
  now: number;
}

export function LoadSummaryCard({load, now}: LoadSummaryCardProps) {
  const {clipboard} = useDeviceServices();
  const showToast = useToast();
  const fieldWidth = useIsLargeText() ? '100%' : '50%';
  const fields = listFields(load, now, getOrgToday(useCurrentOrg().timeZone, now));

  function copyContainerNumber() {
    clipboard.copyText(load.container);
    showToast('Container number copied');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <LoadStatusPills load={load} />
        {load.status === 'stuck' && load.stuckReason ? (
          <AppText variant="caption" tone="neutral" style={styles.reason}>
            {load.stuckReason}
          </AppText>
        ) : null}
      </View>
      <View style={styles.containerRow}>
        <AppText variant="headline" style={styles.containerNumber}>
          {formatContainerNumber(load.container)}
        </AppText>
        <IconButton
          icon={Copy}
          label="Copy container number"
          variant="subtle"
          onPress={copyContainerNumber}
        />
      </View>
      <View style={styles.fields}>
        {fields.map(({label, value, tone}) => (
          <View key={label} accessible style={[styles.field, {width: fieldWidth}]}>
            <AppText variant="caption" tone="neutral">
              {label}
            </AppText>
            <AppText variant="bodyStrong" tone={tone}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, padding: SPACING.lg},
  status: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm},
  reason: {flexShrink: 1},
  containerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginRight: -SPACING.md,
  },
  containerNumber: {flexGrow: 1, flexShrink: 1, fontSize: 24},
  fields: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md},
  field: {gap: 1, paddingRight: SPACING.xs},
});
