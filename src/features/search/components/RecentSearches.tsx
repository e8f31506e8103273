import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';

import {IconButton} from '@shared/components/IconButton';
import {ListRow} from '@shared/components/ListRow';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';
import {useTheme} from '@shared/hooks/useTheme';

import {describeFilter} from '../services/pickedFilters';
import {
  getSearchKey,
  recentSearchesCleared,
  recentSearchRemoved,
  selectRecentSearches,
} from '../state/recentSearchesSlice';
import type {SearchCriteria} from '../types';
import {RowSection} from './RowSection';

interface RecentSearchesProps {
  onSelect: (search: SearchCriteria) => void;
}

function describeSearch({text, filters}: SearchCriteria): string {
  return [text, ...filters.map(describeFilter)].filter(Boolean).join(' · ');
}

export function RecentSearches({onSelect}: RecentSearchesProps) {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const searches = useAppSelector(selectRecentSearches);

  if (searches.length === 0) {
    return null;
  }
  return (
    <RowSection
      title="Recent searches"
      action={{label: 'Clear', onPress: () => dispatch(recentSearchesCleared())}}>
      {searches.map(search => (
        <ListRow
          key={getSearchKey(search)}
          title={describeSearch(search)}
          titleVariant="body"
          leading={<Clock size={18} color={colors.secondaryText} />}
          action={
            <IconButton
              icon={X}
              label={`Remove recent search ${describeSearch(search)}`}
              variant="subtle"
              onPress={() => dispatch(recentSearchRemoved(search))}
            />
          }
          onPress={() => onSelect(search)}
        />
      ))}
    </RowSection>
  );
}
