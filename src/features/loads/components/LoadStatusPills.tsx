import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Truck from 'lucide-react-native/icons/truck';
import {StyleSheet, View} from 'react-native';

import type {Load, LoadStatus} from '@core/api/generated';
import {StatusPill} from '@shared/components/StatusPill';
import {SPACING, type Tone} from '@shared/constants/theme';

export const LOAD_STATUS_PILLS: Record<LoadStatus, {label: string; tone: Tone; icon: LucideIcon}> =
  {
    moving: {label: 'Moving', tone: 'success', icon: Truck},
    stuck: {label: 'Stuck', tone: 'danger', icon: CirclePause},
    delivered: {label: 'Delivered', tone: 'info', icon: CircleCheck},
    cancelled: {label: 'Cancelled', tone: 'neutral', icon: Ban},
  };

interface LoadStatusPillsProps {
  load: Pick<Load, 'status' | 'atRisk'>;
  /** Shows only the most urgent pill. */
  isCompact?: boolean;
}

export function LoadStatusPills({load, isCompact}: LoadStatusPillsProps) {
  const showsRisk = load.atRisk && !(isCompact && load.status === 'stuck');
  const showsStatus = !(isCompact && showsRisk);

  return (
    <View style={styles.pills}>
      {showsRisk && <StatusPill label="At risk" tone="warning" icon={TriangleAlert} />}
      {showsStatus && <StatusPill {...LOAD_STATUS_PILLS[load.status]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {flexDirection: 'row', gap: SPACING.xs},
});
