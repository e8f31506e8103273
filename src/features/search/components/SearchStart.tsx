import {ScrollView} from 'react-native';

import {useContentPadding} from '@shared/hooks/useContentPadding';

import type {SearchForm} from '../hooks/useSearchForm';
import {FilterSuggestions} from './FilterSuggestions';
import {RecentSearches} from './RecentSearches';
import {SearchTips} from './SearchTips';

interface SearchStartProps {
  form: SearchForm;
}

/** Shown while there is nothing to search for. */
export function SearchStart({form}: SearchStartProps) {
  const contentPadding = useContentPadding();

  return (
    <ScrollView
      key={form.openFilter?.name}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentPadding}>
      {form.openFilter ? (
        <FilterSuggestions openFilter={form.openFilter} onSelect={form.completeFilter} />
      ) : (
        <>
          <RecentSearches onSelect={form.submitSearch} />
          <SearchTips onSelectPrefix={form.startText} />
        </>
      )}
    </ScrollView>
  );
}
