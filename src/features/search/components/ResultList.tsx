import SpellCheck from 'lucide-react-native/icons/spell-check';
import {useEffect, useRef} from 'react';
import {FlatList, Keyboard, StyleSheet, View} from 'react-native';

import type {SearchResult} from '@core/api/generated';
import {NextPageFooter} from '@shared/components/NextPageFooter';
import {NoticeBanner} from '@shared/components/NoticeBanner';
import {SPACING} from '@shared/constants/theme';
import {useContentPadding} from '@shared/hooks/useContentPadding';
import {usePullToRefresh} from '@shared/hooks/usePullToRefresh';

import {useOpenResult} from '../hooks/useOpenResult';
import type {SearchForm} from '../hooks/useSearchForm';
import type {SearchResults} from '../types';
import {FilterSuggestions} from './FilterSuggestions';
import {NameMatches} from './NameMatches';
import {ResultFallback} from './ResultFallback';
import {ResultCard} from './results/ResultCard';

interface ResultListProps {
  form: SearchForm;
  results: SearchResults;
}

function ResultListHeader({form, results: {items, nameMatches, correctedQuery}}: ResultListProps) {
  return (
    <>
      {form.openFilter && (
        <FilterSuggestions openFilter={form.openFilter} onSelect={form.completeFilter} />
      )}
      {nameMatches && (
        <NameMatches
          matches={nameMatches}
          queryText={form.criteria.text}
          hasMessages={Boolean(items?.length)}
          onOpen={form.submitSearch}
        />
      )}
      {correctedQuery ? (
        <View style={styles.notice}>
          <NoticeBanner
            icon={SpellCheck}
            tone="info"
            title="No exact matches."
            message={`Showing results for “${correctedQuery}”.`}
            isRounded
          />
        </View>
      ) : null}
    </>
  );
}

export function ResultList({form, results}: ResultListProps) {
  const listRef = useRef<FlatList<SearchResult>>(null);
  const contentPadding = useContentPadding();
  const refreshControl = usePullToRefresh(results.refreshResults);
  const openResult = useOpenResult();
  const {items, nextPage} = results;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [form.criteria]);

  function handlePress(result: SearchResult) {
    form.submitSearch();
    openResult(result);
  }

  return (
    <FlatList
      ref={listRef}
      testID="search-results"
      tabIndex={0}
      data={items}
      keyExtractor={result => result.id}
      renderItem={({item}) => <ResultCard result={item} onPress={() => handlePress(item)} />}
      ListHeaderComponent={<ResultListHeader form={form} results={results} />}
      ListEmptyComponent={<ResultFallback form={form} results={results} />}
      ListFooterComponent={nextPage && <NextPageFooter {...nextPage} onRetry={nextPage.fetch} />}
      onEndReached={() => nextPage?.fetch()}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginBottom: SPACING.md},
});
