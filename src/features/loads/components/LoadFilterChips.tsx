import type {Load} from '@core/api/generated';
import type {LoadFilter} from '@navigation/types';
import {Chip} from '@shared/components/Chip';
import {ChipRow} from '@shared/components/ChipRow';

const FILTER_LABELS: Record<LoadFilter, string> = {
  needsAttention: 'Needs attention',
  stuck: 'Stuck',
  moving: 'Moving',
  all: 'All',
  atRisk: 'At risk',
  needsMe: 'Needs me',
};

interface LoadFilterChipsProps {
  /** Any other filter is opened from Home, and has a chip only while it is selected. */
  permanentFilters: LoadFilter[];
  loadsByFilter: Record<LoadFilter, Load[]>;
  selectedFilter: LoadFilter;
  onSelect: (filter: LoadFilter) => void;
}

export function LoadFilterChips({
  permanentFilters,
  loadsByFilter,
  selectedFilter,
  onSelect,
}: LoadFilterChipsProps) {
  const filters = permanentFilters.includes(selectedFilter)
    ? permanentFilters
    : [selectedFilter, ...permanentFilters];

  return (
    // The key resets the scroll position when a chip is added at the start.
    <ChipRow key={filters[0]} label="Filter loads">
      {filters.map(filter => (
        <Chip
          key={filter}
          label={`${FILTER_LABELS[filter]} ${loadsByFilter[filter].length}`}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ChipRow>
  );
}
