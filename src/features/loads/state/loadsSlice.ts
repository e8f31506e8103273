import {createSelector, createSlice, current, freeze, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import type {ApiError} from '@core/api/ApiError';
import type {Load} from '@core/api/generated';
import {getServerEventAction} from '@core/realtime/actions';
import {sessionStarted, signedOut} from '@features/auth';

import {detailReceived} from './loadDetailsSlice';
import {insertLoad, sortLoads} from './ordering';

export type LoadsById = Map<string, Load>;

export interface LoadsState {
  /** Empty while signed out. */
  userId: string;
  /** The server's `current` scope, in the order of `sortLoads`. */
  items: Load[];
  /** The server's last successful sync with the platform, as of `fetchedAt`. */
  syncedAt: string | null;
  /** Epoch milliseconds. Null until the first response. */
  fetchedAt: number | null;
  error: ApiError | null;
}

type FetchedLoads = Pick<LoadsState, 'items' | 'syncedAt' | 'fetchedAt'>;

const initialState: LoadsState = {
  userId: '',
  items: [],
  syncedAt: null,
  fetchedAt: null,
  error: null,
};

export function indexLoads(loads: Load[]): LoadsById {
  return new Map(loads.map(load => [load.id, load]));
}

export function isNewer(load: Load | undefined, otherLoad: Load | undefined): boolean {
  return !!load && !!otherLoad && Date.parse(load.updatedAt) > Date.parse(otherLoad.updatedAt);
}

/** Reads `current(state)`, because iterating over a draft creates a proxy for every load. */
function findLoad(state: LoadsState, loadId: string): Load | undefined {
  return current(state).items.find(({id}) => id === loadId);
}

function storeLoad(state: LoadsState, load: Load): void {
  const otherLoads = current(state).items.filter(({id}) => id !== load.id);
  // Immer skips a frozen array instead of visiting each of its loads.
  state.items = freeze(insertLoad(otherLoads, load, state.userId));
}

const loadsSlice = createSlice({
  name: 'loads',
  initialState,
  reducers: {
    loadsReceived(state, {payload}: PayloadAction<FetchedLoads>) {
      const items = sortLoads(payload.items, state.userId);
      if (!shallowEqual(items, current(state).items)) {
        state.items = items;
      }
      state.syncedAt = payload.syncedAt;
      state.fetchedAt = payload.fetchedAt;
      state.error = null;
    },
    loadsErrorChanged(state, action: PayloadAction<ApiError | null>) {
      state.error = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(sessionStarted, (state, action) => {
        state.userId = action.payload.user.id;
      })
      .addCase(getServerEventAction('load:update'), (state, {payload: load}) => {
        // `needsUserIds` changes without a new `updatedAt`, so an equal one is applied too.
        if (!isNewer(findLoad(state, load.id), load)) {
          storeLoad(state, load);
        }
      })
      .addCase(detailReceived, (state, {payload: {load}}) => {
        if (isNewer(load, findLoad(state, load.id))) {
          storeLoad(state, load);
        }
      }),
  selectors: {
    selectAreLoadsFetched: state => state.fetchedAt !== null,
    selectLoadsError: state => state.error,
    selectLoadsFetchedAt: state => state.fetchedAt,
    selectLoadsSyncedAt: state => state.syncedAt,
    selectSortedLoads: state => state.items,
    selectUserId: state => state.userId,
  },
});

export const loadsReducer = loadsSlice.reducer;

export const {loadsErrorChanged, loadsReceived} = loadsSlice.actions;

export const {
  selectAreLoadsFetched,
  selectLoadsError,
  selectLoadsFetchedAt,
  selectLoadsSyncedAt,
  selectSortedLoads,
  selectUserId,
} = loadsSlice.selectors;

export const selectLoadsById = createSelector([selectSortedLoads], indexLoads);
