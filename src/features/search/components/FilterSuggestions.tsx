import ListFilter from 'lucide-react-native/icons/list-filter';

import {IconTile} from '@shared/components/IconTile';
import {ListRow} from '@shared/components/ListRow';

import {useFilterOptions} from '../hooks/useFilterOptions';
import {describeFilter} from '../services/pickedFilters';
import type {PickedFilter, QueryFilter} from '../types';
import {RowSection} from './RowSection';

const MAX_SUGGESTION_COUNT = 8;

interface FilterSuggestionsProps {
  openFilter: QueryFilter;
  onSelect: (filter: PickedFilter) => void;
}

export function FilterSuggestions({openFilter, onSelect}: FilterSuggestionsProps) {
  const {options} = useFilterOptions(openFilter.name, openFilter.value);

  if (options.length === 0) {
    return null;
  }
  return (
    <RowSection title="Suggestions">
      {options.slice(0, MAX_SUGGESTION_COUNT).map(({id, title, subtitle, leading, filter}) => (
        <ListRow
          key={id}
          label={`Add filter ${describeFilter(filter)}`}
          title={title}
          subtitle={subtitle}
          leading={leading ?? <IconTile icon={ListFilter} />}
          onPress={() => onSelect(filter)}
        />
      ))}
    </RowSection>
  );
}
