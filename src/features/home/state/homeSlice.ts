import {createSlice} from '@reduxjs/toolkit';

import type {ApiError} from '@core/api/ApiError';
import {api, type HomeEscalation} from '@core/api/generated';
import {conversationRemoved} from '@core/realtime/actions';
import {signedOut} from '@features/auth';
import type {PersistOptions} from '@store/persistSlice';

interface HomeState {
  /** Unresolved escalations. Null until fetched. */
  escalations: HomeEscalation[] | null;
  error: ApiError | null;
}

const initialState: HomeState = {escalations: null, error: null};

export const HOME_PERSISTENCE: PersistOptions<HomeState> = {
  key: 'home',
  version: 1,
  whitelist: ['escalations'],
};

const homeSlice = createSlice({
  name: 'home',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(conversationRemoved, (state, {payload}) => {
        state.escalations &&= state.escalations.filter(
          ({conversationId}) => conversationId !== payload.conversationId,
        );
      })
      .addMatcher(api.endpoints.getHome.matchPending, state => {
        state.error = null;
      })
      .addMatcher(api.endpoints.getHome.matchFulfilled, (state, {payload}) => {
        state.escalations = payload.escalations;
      })
      .addMatcher(api.endpoints.getHome.matchRejected, (state, {payload}) => {
        state.error = payload ?? null;
      }),
  selectors: {
    selectEscalations: state => state.escalations,
    selectHomeError: state => state.error,
  },
});

export const homeReducer = homeSlice.reducer;

export const {selectEscalations, selectHomeError} = homeSlice.selectors;
