import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import type {ActionColumn, ActionRow} from '@core/api/generated';
import {AppText} from '@shared/components/AppText';
import {RowPressable} from '@shared/components/RowPressable';
import {CARD_PADDING} from '@shared/constants/layout';
import {MIN_TOUCH_TARGET, SPACING} from '@shared/constants/theme';
import {useIsLargeText} from '@shared/hooks/useIsLargeText';
import {useOpenMessage} from '@shared/hooks/useOpenMessage';

interface ActionReportRowProps {
  columns: ActionColumn[];
  row: ActionRow;
}

/** A middle cell has no column on screen; it is shown with its title in the caption. */
export function ActionReportRow({columns, row}: ActionReportRowProps) {
  const navigation = useNavigation();
  const openMessage = useOpenMessage();
  const isStacked = useIsLargeText();
  const {cells, detail, loadId, message} = row;
  const isPressable = message !== null || loadId !== null;
  const titledCells = cells.map((cell, index) => cell && `${columns[index].title}: ${cell}`);
  const caption = [...titledCells.slice(1, -1), detail].filter(Boolean).join('\n');
  const label = [...titledCells, detail].filter(Boolean).join(', ');

  function openSource() {
    if (message) {
      openMessage(message);
    } else if (loadId) {
      navigation.navigate('LoadDetail', {loadId});
    }
  }

  const content = (
    <View style={[styles.row, isPressable && styles.pressableRow]}>
      <View style={!isStacked && styles.cells}>
        <AppText tone={isPressable ? 'info' : undefined} style={styles.firstCell}>
          {cells[0]}
        </AppText>
        {cells.length > 1 && (
          <AppText style={!isStacked && styles.lastCell}>{cells.at(-1)}</AppText>
        )}
      </View>
      {caption !== '' && (
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
      )}
    </View>
  );

  return isPressable ? (
    <RowPressable role="button" aria-label={label} onPress={openSource}>
      {content}
    </RowPressable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'center', paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm},
  pressableRow: {minHeight: MIN_TOUCH_TARGET},
  cells: {flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md},
  firstCell: {flexShrink: 1, fontWeight: '500'},
  lastCell: {maxWidth: '60%', textAlign: 'right', fontVariant: ['tabular-nums']},
});
