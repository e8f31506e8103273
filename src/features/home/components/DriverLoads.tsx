import {useNavigation} from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Load} from '@core/api/generated';
import {isOpen, LoadCard, useAddPaperwork} from '@features/loads';
import {Button} from '@shared/components/Button';
import {Card} from '@shared/components/Card';
import {SectionLabel} from '@shared/components/SectionLabel';
import {CARD_PADDING} from '@shared/constants/layout';
import {SPACING} from '@shared/constants/theme';
import {getDayOffset} from '@shared/utils/time';

const COLLAPSED_LOAD_COUNT = 2;

interface DriverLoadsProps {
  loads: Load[];
  now: number;
}

/** A load delivered today or yesterday may still need its POD. */
function acceptsPod(load: Load, now: number): boolean {
  const isRecent = getDayOffset(load.statusChangedAt, now) >= -1;
  return isOpen(load) || (load.status === 'delivered' && isRecent);
}

/** The loads that the user drives. Renders nothing if there are none. */
export function DriverLoads({loads, now}: DriverLoadsProps) {
  const navigation = useNavigation();
  const addPaperwork = useAddPaperwork();
  const [isExpanded, setIsExpanded] = useState(false);
  const currentLoads = loads.filter(load => acceptsPod(load, now));

  if (currentLoads.length === 0) {
    return null;
  }
  const toggle = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <>
      <SectionLabel
        title="Your loads"
        action={currentLoads.length > COLLAPSED_LOAD_COUNT ? toggle : undefined}
      />
      {currentLoads.slice(0, isExpanded ? undefined : COLLAPSED_LOAD_COUNT).map(load => (
        <View key={load.id} role="group" aria-label={load.reference}>
          <Card style={styles.card}>
            <LoadCard load={load} now={now} style={styles.summary} />
            <View style={styles.actions}>
              <Button
                label="Add POD"
                icon={Camera}
                style={styles.action}
                onPress={() => addPaperwork(load, 'pod')}
              />
              <Button
                label="Send update"
                variant="secondary"
                style={styles.action}
                onPress={() => navigation.navigate('Conversation', {loadId: load.id})}
              />
            </View>
          </Card>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  summary: {boxShadow: 'none'},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: CARD_PADDING,
  },
  action: {flexGrow: 1, paddingHorizontal: SPACING.md},
});
