import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ActionTable} from '@core/api/generated';
import {AppText} from '@shared/components/AppText';
import {Button} from '@shared/components/Button';
import {Divider} from '@shared/components/Divider';
import {CARD_PADDING} from '@shared/constants/layout';
import {SPACING} from '@shared/constants/theme';

import {ActionReportRow} from './ActionReportRow';

const COLLAPSED_ROW_COUNT = 6;

interface ActionReportTableProps {
  table: ActionTable;
}

/** Shows the first and last columns side by side. Three columns do not fit a small phone. */
export function ActionReportTable({
  table: {columns, rows, omittedRowCount},
}: ActionReportTableProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenRowCount = rows.length - visibleRows.length;

  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.header}>
        <AppText variant="pill" tone="neutral">
          {columns[0].title}
        </AppText>
        <AppText variant="pill" tone="neutral">
          {columns.slice(1).at(-1)?.title}
        </AppText>
      </View>
      {visibleRows.map((row, index) => (
        <View key={index}>
          <Divider isInset />
          <ActionReportRow columns={columns} row={row} />
        </View>
      ))}
      {hiddenRowCount > 0 && (
        <Button
          label={`Show ${hiddenRowCount} more`}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hiddenRowCount === 0 && omittedRowCount > 0 && (
        <AppText variant="caption" tone="neutral" style={styles.omittedRows}>
          {`${omittedRowCount} more not shown`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {marginHorizontal: -CARD_PADDING},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: SPACING.xs,
  },
  omittedRows: {paddingTop: SPACING.xs, textAlign: 'center'},
});
