import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';

import {Chip} from '@shared/components/Chip';
import {ChipRow} from '@shared/components/ChipRow';
import {useOptionMenu} from '@shared/hooks/useOptionMenu';

import {ACTION_STATUS_FILTERS, KIND_FILTERS, LOAD_STATUS_FILTERS} from '../services/fixedFilters';
import {
  CHIP_LABELS,
  CHIP_NAMES_BY_TYPE,
  describeFilter,
  getChipName,
  getFilterKey,
  TOGGLE_FILTERS,
  type ChipName,
} from '../services/pickedFilters';
import type {PickedFilter, SearchCriteria} from '../types';
import {FilterPickerSheet, type PickerName} from './FilterPickerSheet';

interface FilterChipsProps {
  criteria: SearchCriteria;
  onAdd: (filter: PickedFilter) => void;
  onRemove: (filter: PickedFilter) => void;
}

/** A picked filter narrows every tab, so its chip also shows on the tabs that do not offer it. */
export function FilterChips({criteria: {filters, type}, onAdd, onRemove}: FilterChipsProps) {
  const showMenu = useOptionMenu();
  const [pickerName, setPickerName] = useState<PickerName>();
  const usedNames = filters.map(getChipName);
  const unusedNames = CHIP_NAMES_BY_TYPE[type].filter(name => !usedNames.includes(name));

  function showFilterMenu(name: ChipName, choices: PickedFilter[]) {
    const options = choices.map(filter => ({label: filter.label, onPress: () => onAdd(filter)}));
    showMenu({title: CHIP_LABELS[name], options});
  }

  function pickFilter(name: ChipName) {
    switch (name) {
      case 'has':
      case 'is':
        return onAdd(TOGGLE_FILTERS[name]);
      case 'kind':
        return showFilterMenu(name, KIND_FILTERS);
      case 'status':
        return showFilterMenu(name, type === 'loads' ? LOAD_STATUS_FILTERS : ACTION_STATUS_FILTERS);
      default:
        return setPickerName(name);
    }
  }

  return (
    <>
      {/* A new key scrolls the row to its start, where the newest filter is. */}
      <ChipRow key={filters.length} label="Filters">
        {filters.map(filter => (
          <Chip
            key={getFilterKey(filter)}
            label={describeFilter(filter)}
            accessibleName={`Remove filter ${describeFilter(filter)}`}
            isSelected
            trailingIcon={X}
            onPress={() => onRemove(filter)}
          />
        ))}
        {unusedNames.map(name => (
          <Chip
            key={name}
            label={CHIP_LABELS[name]}
            trailingIcon={name in TOGGLE_FILTERS ? undefined : ChevronDown}
            onPress={() => pickFilter(name)}
          />
        ))}
      </ChipRow>
      {pickerName && (
        <FilterPickerSheet
          name={pickerName}
          onSelect={onAdd}
          onClose={() => setPickerName(undefined)}
        />
      )}
    </>
  );
}
