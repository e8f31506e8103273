import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {signedOut} from '@features/auth';
import {foldText} from '@shared/utils/text';
import type {PersistOptions} from '@store/persistSlice';

import {getFilterKey} from '../services/pickedFilters';
import type {SearchCriteria} from '../types';

interface RecentSearchesState {
  /** Newest first. */
  items: SearchCriteria[];
}

export const MAX_RECENT_SEARCH_COUNT = 8;

export const RECENT_SEARCHES_PERSISTENCE: PersistOptions<RecentSearchesState> = {
  key: 'recentSearches',
  version: 1,
  whitelist: ['items'],
};

const initialState: RecentSearchesState = {items: []};

/** Searches that differ only in tab, letter case or filter order have the same key. */
export function getSearchKey({text, filters}: SearchCriteria): string {
  return JSON.stringify([foldText(text), filters.map(getFilterKey).sort()]);
}

function excludeSearch(items: SearchCriteria[], search: SearchCriteria): SearchCriteria[] {
  return items.filter(item => getSearchKey(item) !== getSearchKey(search));
}

const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState,
  reducers: {
    recentSearchAdded(state, {payload}: PayloadAction<SearchCriteria>) {
      const search = {...payload, text: payload.text.trim()};
      state.items = [search, ...excludeSearch(state.items, search)].slice(
        0,
        MAX_RECENT_SEARCH_COUNT,
      );
    },
    recentSearchRemoved(state, {payload}: PayloadAction<SearchCriteria>) {
      state.items = excludeSearch(state.items, payload);
    },
    recentSearchesCleared: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
  selectors: {selectRecentSearches: state => state.items},
});

export const recentSearchesReducer = recentSearchesSlice.reducer;

export const {recentSearchAdded, recentSearchesCleared, recentSearchRemoved} =
  recentSearchesSlice.actions;

export const {selectRecentSearches} = recentSearchesSlice.selectors;
