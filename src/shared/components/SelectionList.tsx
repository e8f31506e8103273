import {FlashList} from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';

import {SPACING} from '../constants/theme';
import type {SelectionOption} from '../types/overlays';
import {matchesQuery} from '../utils/text';
import {EmptyListNotice} from './EmptyListNotice';
import {ErrorNotice} from './ErrorNotice';
import {ListSkeleton} from './ListSkeleton';
import {NextPageFooter} from './NextPageFooter';
import {SearchField} from './SearchField';

export interface SelectionSource {
  options: SelectionOption[];
  searchLabel?: string;
  isLoading?: boolean;
  /** Shown when there are no options. */
  errorMessage?: string;
  onRetry?: () => void;
  /** Turns off local filtering: the caller supplies the options that match the query. */
  onQueryChange?: (query: string) => void;
  onEndReached?: () => void;
}

interface SelectionListProps extends SelectionSource {
  renderOption: (option: SelectionOption) => ReactElement;
}

function matchesOption({title, subtitle, keywords}: SelectionOption, query: string): boolean {
  return matchesQuery([title, subtitle, keywords].join(' '), query);
}

/** A search field over a virtualized list of options. */
export function SelectionList({
  options,
  searchLabel = 'Search',
  isLoading = false,
  errorMessage,
  onRetry,
  onQueryChange,
  onEndReached,
  renderOption,
}: SelectionListProps) {
  const [query, setQuery] = useState('');
  const matchingOptions =
    query && !onQueryChange ? options.filter(option => matchesOption(option, query)) : options;

  function handleQueryChange(text: string) {
    setQuery(text);
    onQueryChange?.(text);
  }

  function renderEmptyState() {
    if (isLoading) {
      return <ListSkeleton />;
    }
    if (errorMessage) {
      return <ErrorNotice message={errorMessage} onRetry={onRetry} />;
    }
    return query ? (
      <EmptyListNotice
        icon={SearchX}
        title="No matches"
        message="Check the spelling or try fewer words."
      />
    ) : (
      <EmptyListNotice icon={SearchX} title="Nothing to choose from yet" />
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChangeText={handleQueryChange} />
      </View>
      <FlashList
        data={matchingOptions}
        keyExtractor={option => option.id}
        renderItem={({item}) => renderOption(item)}
        // On Android, the sheet's pan gesture cancels the touches of any other scroll view.
        renderScrollComponent={ScrollView}
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={<NextPageFooter isLoading={isLoading && matchingOptions.length > 0} />}
        onEndReached={onEndReached}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  search: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
