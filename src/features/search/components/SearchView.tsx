import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {StyleSheet, View} from 'react-native';

import {OfflineBanner} from '@features/auth';
import {HeaderBar} from '@shared/components/HeaderBar';
import {IconButton} from '@shared/components/IconButton';
import {KeyboardAvoidingScreen} from '@shared/components/KeyboardAvoidingScreen';
import {SearchField} from '@shared/components/SearchField';
import {SPACING} from '@shared/constants/theme';

import {useSearchForm} from '../hooks/useSearchForm';
import {useSearchResults} from '../hooks/useSearchResults';
import {isSearchable} from '../services/parseQuery';
import type {PickedFilter} from '../types';
import {FilterChips} from './FilterChips';
import {ResultList} from './ResultList';
import {SearchStart} from './SearchStart';
import {SearchTabs} from './SearchTabs';

const MAX_QUERY_LENGTH = 200;

interface SearchViewProps {
  initialFilters?: PickedFilter[];
  autoFocus?: boolean;
  onBack?: () => void;
}

export function SearchView({initialFilters = [], autoFocus, onBack}: SearchViewProps) {
  const form = useSearchForm(initialFilters);
  const {criteria} = form;
  const results = useSearchResults(criteria);

  const header = (
    <HeaderBar>
      <View style={styles.fieldRow}>
        {onBack && (
          <IconButton icon={ArrowLeft} label="Back" style={styles.backButton} onPress={onBack} />
        )}
        <View style={styles.field}>
          <SearchField
            ref={form.inputRef}
            label="Search"
            placeholder="Container, load, name or word"
            autoFocus={autoFocus}
            maxLength={MAX_QUERY_LENGTH}
            value={criteria.text}
            onChangeText={form.changeText}
            onSubmitEditing={() => form.submitSearch()}
          />
        </View>
      </View>
      <SearchTabs selectedType={criteria.type} counts={results.counts} onSelect={form.selectType} />
    </HeaderBar>
  );

  return (
    <KeyboardAvoidingScreen header={header}>
      <OfflineBanner message="Searching only what’s saved on this phone." />
      <FilterChips criteria={criteria} onAdd={form.addFilter} onRemove={form.removeFilter} />
      {isSearchable(criteria) ? (
        <ResultList form={form} results={results} />
      ) : (
        <SearchStart form={form} />
      )}
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  backButton: {marginLeft: -SPACING.md},
  field: {flex: 1},
});
