import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';

import {useLoad} from '@features/loads';
import {Chip} from '@shared/components/Chip';
import {SPACING} from '@shared/constants/theme';

interface DraftLoadChipProps {
  loadId: string;
  onRemove: () => void;
}

export function DraftLoadChip({loadId, onRemove}: DraftLoadChipProps) {
  const reference = useLoad(loadId)?.reference ?? 'a load';

  return (
    <View style={styles.row}>
      <Chip label={`Linked to ${reference}`} trailingIcon={X} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', marginVertical: -SPACING.xs},
});
