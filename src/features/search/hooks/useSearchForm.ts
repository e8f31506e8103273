import {useRef, useState} from 'react';
import {Keyboard, type TextInput} from 'react-native';

import type {SearchType} from '@core/api/generated';
import {useAppDispatch} from '@shared/hooks/useAppStore';

import {findOpenFilter, isSearchable} from '../services/parseQuery';
import {getFilterKey} from '../services/pickedFilters';
import {recentSearchAdded} from '../state/recentSearchesSlice';
import type {PickedFilter, SearchCriteria} from '../types';

export type SearchForm = ReturnType<typeof useSearchForm>;

function excludeFilter(filters: PickedFilter[], excludedFilter: PickedFilter): PickedFilter[] {
  return filters.filter(filter => getFilterKey(filter) !== getFilterKey(excludedFilter));
}

export function useSearchForm(initialFilters: PickedFilter[]) {
  const dispatch = useAppDispatch();
  const inputRef = useRef<TextInput>(null);
  const [criteria, setCriteria] = useState<SearchCriteria>({
    text: '',
    filters: initialFilters,
    type: 'messages',
  });
  const [isTyping, setIsTyping] = useState(false);
  const openFilter = isTyping ? findOpenFilter(criteria.text) : undefined;

  function updateCriteria(changes: Partial<SearchCriteria>) {
    setCriteria(current => ({...current, ...changes}));
  }

  function changeText(text: string) {
    updateCriteria({text});
    setIsTyping(true);
  }

  function addFilter(filter: PickedFilter) {
    updateCriteria({filters: [filter, ...excludeFilter(criteria.filters, filter)]});
  }

  /** Ends the typing, and records `search` as a recent search. */
  function submitSearch(search = criteria) {
    Keyboard.dismiss();
    setCriteria(search);
    setIsTyping(false);
    if (isSearchable(search)) {
      dispatch(recentSearchAdded(search));
    }
  }

  return {
    criteria,
    openFilter,
    inputRef,
    changeText,
    addFilter,
    submitSearch,
    selectType: (type: SearchType) => updateCriteria({type}),
    removeFilter: (filter: PickedFilter) =>
      updateCriteria({filters: excludeFilter(criteria.filters, filter)}),
    clearFilters: () => updateCriteria({filters: []}),
    startText(text: string) {
      changeText(text);
      inputRef.current?.focus();
    },
    /** Replaces the filter that is being typed with a chip. */
    completeFilter(filter: PickedFilter) {
      updateCriteria({text: criteria.text.slice(0, openFilter?.startIndex)});
      addFilter(filter);
      inputRef.current?.focus();
    },
  };
}
