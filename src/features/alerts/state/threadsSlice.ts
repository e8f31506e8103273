import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {api, type UnreadThread} from '@core/api/generated';
import {conversationRemoved} from '@core/realtime/actions';
import {signedOut} from '@features/auth';
import type {PersistOptions} from '@store/persistSlice';

interface ThreadsState {
  /** The latest threads that have unread replies. */
  unreadThreads: UnreadThread[];
  /** The read sequences that the server has not confirmed, by parent id. */
  pendingReads: Record<string, number>;
}

interface ThreadRead {
  parentId: string;
  sequence: number;
}

const initialState: ThreadsState = {unreadThreads: [], pendingReads: {}};

export const THREADS_PERSISTENCE: PersistOptions<ThreadsState> = {
  key: 'threads',
  version: 1,
  whitelist: ['unreadThreads', 'pendingReads'],
};

function omitReadThreads(threads: UnreadThread[], {pendingReads}: ThreadsState): UnreadThread[] {
  return threads.filter(({parentId, sequence}) => sequence > (pendingReads[parentId] ?? 0));
}

const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    threadRead(state, {payload: {parentId, sequence}}: PayloadAction<ThreadRead>) {
      state.pendingReads[parentId] = Math.max(state.pendingReads[parentId] ?? 0, sequence);
      state.unreadThreads = omitReadThreads(state.unreadThreads, state);
    },
    threadReadSent(state, {payload: {parentId, sequence}}: PayloadAction<ThreadRead>) {
      if (state.pendingReads[parentId] === sequence) {
        delete state.pendingReads[parentId];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(conversationRemoved, (state, {payload}) => {
        state.unreadThreads = state.unreadThreads.filter(
          ({conversationId}) => conversationId !== payload.conversationId,
        );
      })
      .addMatcher(api.endpoints.getHome.matchFulfilled, (state, {payload}) => {
        state.unreadThreads = omitReadThreads(payload.unreadThreads, state);
      }),
  selectors: {
    selectPendingThreadReads: state => state.pendingReads,
    selectUnreadReplyCount: (state, parentId: string | null) =>
      state.unreadThreads.find(thread => thread.parentId === parentId)?.unreadCount ?? 0,
    selectUnreadThreads: state => state.unreadThreads,
  },
});

export const threadsReducer = threadsSlice.reducer;

export const {threadRead, threadReadSent} = threadsSlice.actions;

export const {selectPendingThreadReads, selectUnreadReplyCount, selectUnreadThreads} =
  threadsSlice.selectors;
