import {BottomSheet} from './BottomSheet';
import {RadioRow} from './RadioRow';
import {SelectionList, type SelectionSource} from './SelectionList';

interface SelectionSheetProps extends SelectionSource {
  title: string;
  selectedId?: string | null;
  /** Called after the sheet has closed. */
  onSelect: (id: string) => void;
  onClose: () => void;
}

/** Picks one option from a searchable list. Opens when mounted. */
export function SelectionSheet({
  title,
  selectedId,
  onSelect,
  onClose,
  ...source
}: SelectionSheetProps) {
  return (
    <BottomSheet title={title} isTall onClose={onClose}>
      {closeSheet => (
        <SelectionList
          {...source}
          renderOption={option => (
            <RadioRow
              title={option.title}
              subtitle={option.subtitle}
              leading={option.leading}
              maxLines={1}
              isSelected={option.id === selectedId}
              onPress={() => closeSheet(() => onSelect(option.id))}
            />
          )}
        />
      )}
    </BottomSheet>
  );
}
