import {createSlice} from '@reduxjs/toolkit';

import {api, type PostedAction} from '@core/api/generated';
import {conversationRemoved} from '@core/realtime/actions';
import {signedOut} from '@features/auth';
import {createSizeLimitTransform} from '@shared/utils/persistedSize';
import type {PersistOptions} from '@store/persistSlice';

/** The newest are kept. Older ones follow as the user decides these. */
const MAX_CACHED_APPROVALS = 50;

interface ApprovalsState {
  waitingActions: PostedAction[];
}

const initialState: ApprovalsState = {waitingActions: []};

export const APPROVALS_PERSISTENCE: PersistOptions<ApprovalsState> = {
  key: 'approvals',
  version: 1,
  whitelist: ['waitingActions'],
  transforms: [createSizeLimitTransform('waitingActions')],
};

const approvalsSlice = createSlice({
  name: 'approvals',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(conversationRemoved, (state, {payload}) => {
        state.waitingActions = state.waitingActions.filter(
          ({conversationId}) => conversationId !== payload.conversationId,
        );
      })
      .addMatcher(api.endpoints.listWaitingApprovals.matchFulfilled, (state, {payload}) => {
        state.waitingActions = payload.items.slice(0, MAX_CACHED_APPROVALS);
      }),
  selectors: {selectWaitingApprovals: state => state.waitingActions},
});

export const approvalsReducer = approvalsSlice.reducer;

export const {selectWaitingApprovals} = approvalsSlice.selectors;
