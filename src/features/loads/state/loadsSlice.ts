import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiError} from '@core/api/ApiError';
import type {Load} from '@core/api/generated';
import {getServerEventAction} from '@core/realtime/actions';
import {sessionStarted, signedOut} from '@features/auth';

import {detailReceived} from './loadDetailsSlice';

export type LoadsById = Record<string, Load>;

export interface LoadsState {
  /** Empty while signed out. */
  userId: string;
  /** The server's `current` scope: open, in need of attention, or recently closed. */
  byId: LoadsById;
  /** The server's last successful sync with the platform, as of `fetchedAt`. */
  syncedAt: string | null;
  /** Epoch milliseconds. Null until the first response. */
  fetchedAt: number | null;
  error: ApiError | null;
}

type FetchedLoads = Pick<LoadsState, 'byId' | 'syncedAt' | 'fetchedAt'>;

const initialState: LoadsState = {
  userId: '',
  byId: {},
  syncedAt: null,
  fetchedAt: null,
  error: null,
};

export function isNewer(load: Load | undefined, otherLoad: Load | undefined): boolean {
  return !!load && !!otherLoad && Date.parse(load.updatedAt) > Date.parse(otherLoad.updatedAt);
}

const loadsSlice = createSlice({
  name: 'loads',
  initialState,
  reducers: {
    loadsReceived: (state, {payload}: PayloadAction<FetchedLoads>) => ({
      ...state,
      ...payload,
      error: null,
    }),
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
        if (!isNewer(state.byId[load.id], load)) {
          state.byId[load.id] = load;
        }
      })
      .addCase(detailReceived, (state, {payload: {load}}) => {
        if (isNewer(load, state.byId[load.id])) {
          state.byId[load.id] = load;
        }
      }),
  selectors: {
    selectAreLoadsFetched: state => state.fetchedAt !== null,
    selectLoadsById: state => state.byId,
    selectLoadsError: state => state.error,
    selectLoadsFetchedAt: state => state.fetchedAt,
    selectLoadsSyncedAt: state => state.syncedAt,
    selectUserId: state => state.userId,
  },
});

export const loadsReducer = loadsSlice.reducer;

export const {loadsErrorChanged, loadsReceived} = loadsSlice.actions;

export const {
  selectAreLoadsFetched,
  selectLoadsById,
  selectLoadsError,
  selectLoadsFetchedAt,
  selectLoadsSyncedAt,
  selectUserId,
} = loadsSlice.selectors;
