import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../constants/theme';
import type {SelectionOption} from '../types/overlays';
import {AppText} from './AppText';
import {BottomSheet} from './BottomSheet';
import {Button} from './Button';
import {CheckboxRow} from './CheckboxRow';
import {Divider} from './Divider';
import {SelectionList, type SelectionSource} from './SelectionList';

interface MultiSelectionSheetProps extends SelectionSource {
  title: string;
  initialSelectedIds?: string[];
  maxCount?: number;
  confirmLabel?: string;
  /** Called after the sheet has closed. Dismissing the sheet discards the selection. */
  onConfirm: (selectedIds: string[]) => void;
  onClose: () => void;
}

/** Picks several options from a searchable list. Opens when mounted. */
export function MultiSelectionSheet({
  title,
  initialSelectedIds = [],
  maxCount = Infinity,
  confirmLabel = 'Done',
  onConfirm,
  onClose,
  ...source
}: MultiSelectionSheetProps) {
  const [selectedIds, setSelectedIds] = useState(initialSelectedIds);
  const isAtLimit = selectedIds.length >= maxCount;

  function renderOption(option: SelectionOption) {
    const isChecked = selectedIds.includes(option.id);
    const toggleOption = () =>
      setSelectedIds(
        isChecked ? selectedIds.filter(id => id !== option.id) : [...selectedIds, option.id],
      );

    return (
      <CheckboxRow
        title={option.title}
        subtitle={option.subtitle}
        leading={option.leading}
        maxLines={1}
        isChecked={isChecked}
        isDisabled={isAtLimit && !isChecked}
        onChange={toggleOption}
      />
    );
  }

  return (
    <BottomSheet title={title} isTall onClose={onClose}>
      {closeSheet => (
        <>
          <SelectionList {...source} renderOption={renderOption} />
          <Divider />
          <View style={styles.footer}>
            <AppText aria-live="polite" tone="neutral" style={styles.count}>
              {selectedIds.length} selected{isAtLimit && ' (the limit)'}
            </AppText>
            <Button
              label={confirmLabel}
              style={styles.button}
              onPress={() => closeSheet(() => onConfirm(selectedIds))}
            />
          </View>
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  count: {flex: 1},
  button: {minWidth: 120, maxWidth: '55%'},
});
