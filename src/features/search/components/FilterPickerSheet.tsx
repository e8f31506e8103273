import {useState} from 'react';

import {SelectionSheet} from '@shared/components/SelectionSheet';

import {useFilterOptions} from '../hooks/useFilterOptions';
import type {PickedFilter} from '../types';

const PICKER_LABELS = {
  from: {title: 'From', searchLabel: 'Search people and operators'},
  in: {title: 'In', searchLabel: 'Search conversations'},
  load: {title: 'Load', searchLabel: 'Search loads'},
  customer: {title: 'Customer', searchLabel: 'Search customers'},
  date: {title: 'Date', searchLabel: 'Type a date, such as 3/14'},
};

export type PickerName = keyof typeof PICKER_LABELS;

interface FilterPickerSheetProps {
  name: PickerName;
  onSelect: (filter: PickedFilter) => void;
  onClose: () => void;
}

export function FilterPickerSheet({name, onSelect, onClose}: FilterPickerSheetProps) {
  const [query, setQuery] = useState('');
  const source = useFilterOptions(name, query);

  function selectOption(optionId: string) {
    const option = source.options.find(({id}) => id === optionId);
    if (option) {
      onSelect(option.filter);
    }
  }

  return (
    <SelectionSheet
      {...source}
      {...PICKER_LABELS[name]}
      onQueryChange={setQuery}
      onSelect={selectOption}
      onClose={onClose}
    />
  );
}
