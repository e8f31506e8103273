import {createSlice} from '@reduxjs/toolkit';

import {api, type Message, type ReadPosition} from '@core/api/generated';
import {getServerEventAction} from '@core/realtime/actions';
import {signedOut} from '@features/auth';

/** The last read sequence, by conversation id and then by user id. */
type ReadReceiptsState = Record<string, Record<string, number>>;

const initialState: ReadReceiptsState = {};

function storePosition(
  state: ReadReceiptsState,
  {conversationId, userId, lastReadSequence}: ReadPosition,
): void {
  state[conversationId] ??= {};
  state[conversationId][userId] = Math.max(state[conversationId][userId] ?? 0, lastReadSequence);
}

const readReceiptsSlice = createSlice({
  name: 'readReceipts',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(getServerEventAction('read:update'), (state, {payload}) =>
        storePosition(state, payload),
      )
      .addMatcher(api.endpoints.listReadPositions.matchFulfilled, (state, {payload}) => {
        payload.items.forEach(position => storePosition(state, position));
      }),
  selectors: {
    selectSeenCount: (state, message: Message) =>
      Object.entries(state[message.conversationId] ?? {}).filter(
        ([userId, sequence]) => userId !== message.authorId && sequence >= message.sequence,
      ).length,
  },
});

export const readReceiptsReducer = readReceiptsSlice.reducer;

export const {selectSeenCount} = readReceiptsSlice.selectors;
