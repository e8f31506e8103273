import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';

import {getErrorMessage} from '@core/api/errorMessages';
import {Button} from '@shared/components/Button';
import {EmptyListNotice} from '@shared/components/EmptyListNotice';
import {ErrorNotice} from '@shared/components/ErrorNotice';
import {ListSkeleton} from '@shared/components/ListSkeleton';
import {NoticeBanner} from '@shared/components/NoticeBanner';

import type {SearchForm} from '../hooks/useSearchForm';
import {isDayFilterName, listDayFilters} from '../services/dates';
import {isInvalidQueryError} from '../services/searchApi';
import {describeResultCount, SEARCH_TYPES, TYPE_LABELS} from '../services/searchTypes';
import type {QueryFilter, SearchResults} from '../types';

interface ResultFallbackProps {
  form: SearchForm;
  results: SearchResults;
}

/** The server refuses `on:yester`, but it is only unfinished. */
function isUnfinishedDate(filter?: QueryFilter): boolean {
  return (
    filter !== undefined &&
    isDayFilterName(filter.name) &&
    listDayFilters(filter.name, filter.value).length > 0
  );
}

/** The loading, error and no-results states of the result list. */
export function ResultFallback({
  form,
  results: {items, counts, error, refreshResults},
}: ResultFallbackProps) {
  const {type: selectedType, filters} = form.criteria;

  if (isInvalidQueryError(error)) {
    return isUnfinishedDate(form.openFilter) ? null : (
      <NoticeBanner icon={ListFilter} message={getErrorMessage(error)} isRounded />
    );
  }
  if (error) {
    return (
      <ErrorNotice
        title="Search didn’t finish"
        message={getErrorMessage(error)}
        onRetry={refreshResults}
      />
    );
  }
  if (!items) {
    return <ListSkeleton />;
  }
  const otherTypes = SEARCH_TYPES.filter(type => type !== selectedType && counts?.[type]);
  return (
    <EmptyListNotice
      icon={SearchX}
      title={`No ${TYPE_LABELS[selectedType].title.toLowerCase()} found`}
      message={
        otherTypes.length > 0
          ? 'There are matches elsewhere.'
          : 'Try fewer words, or the last four digits of a number.'
      }>
      {counts &&
        otherTypes.map(type => (
          <Button
            key={type}
            label={`See ${describeResultCount(counts, type)}`}
            variant="secondary"
            onPress={() => form.selectType(type)}
          />
        ))}
      {filters.length > 0 && (
        <Button label="Clear filters" variant="link" onPress={form.clearFilters} />
      )}
    </EmptyListNotice>
  );
}
