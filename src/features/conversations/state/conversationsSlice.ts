import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiError} from '@core/api/ApiError';
import {api, type Conversation, type Message} from '@core/api/generated';
import {conversationRemoved, getServerEventAction, isMessageEvent} from '@core/realtime/actions';
import {sessionStarted, signedOut} from '@features/auth';

import {applyMessage, applyReadPosition} from './liveUpdates';

export interface ConversationsState {
  /** The user whose counts these are. Empty while signed out. */
  userId: string;
  /** Joined conversations, and public channels that were opened without joining. */
  byId: Record<string, Conversation>;
  /** Read positions that the server has not confirmed, by conversation id. */
  pendingReads: Record<string, number>;
  isListLoaded: boolean;
  listError: ApiError | null;
  errorsById: Record<string, ApiError | undefined>;
}

const initialState: ConversationsState = {
  userId: '',
  byId: {},
  pendingReads: {},
  isListLoaded: false,
  listError: null,
  errorsById: {},
};

const isConversationSaved = isAnyOf(
  api.endpoints.createConversation.matchFulfilled,
  api.endpoints.updateChannel.matchFulfilled,
  api.endpoints.addMembers.matchFulfilled,
  api.endpoints.openLoadChannel.matchFulfilled,
);

function confirmRead(state: ConversationsState, conversationId: string, sequence: number): void {
  if (state.pendingReads[conversationId] <= sequence) {
    delete state.pendingReads[conversationId];
  }
}

function storeConversation(state: ConversationsState, conversation: Conversation): void {
  state.byId[conversation.id] = conversation;
  delete state.errorsById[conversation.id];
  if (conversation.memberIds.includes(state.userId)) {
    confirmRead(state, conversation.id, conversation.lastReadSequence);
  } else {
    delete state.pendingReads[conversation.id];
  }
}

function storeMessage(state: ConversationsState, message: Message): void {
  const conversation = state.byId[message.conversationId];
  if (conversation) {
    applyMessage(conversation, message, state.userId);
  }
}

const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    conversationsReceived(state, action: PayloadAction<Conversation[]>) {
      action.payload.forEach(conversation => storeConversation(state, conversation));
    },
    conversationErrorChanged(
      state,
      {payload}: PayloadAction<{conversationId: string; error?: ApiError}>,
    ) {
      state.errorsById[payload.conversationId] = payload.error;
    },
    conversationRead(state, {payload}: PayloadAction<{conversationId: string; sequence: number}>) {
      state.pendingReads[payload.conversationId] = payload.sequence;
    },
    listLoaded(state) {
      state.isListLoaded = true;
    },
    listErrorChanged(state, action: PayloadAction<ApiError | null>) {
      state.listError = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(sessionStarted, (state, action) => {
        state.userId = action.payload.user.id;
      })
      .addCase(conversationRemoved, (state, {payload: {conversationId}}) => {
        delete state.byId[conversationId];
        delete state.pendingReads[conversationId];
        state.errorsById[conversationId] = {
          code: 'not_found',
          message: `conversationId=${conversationId} is not readable`,
        };
      })
      .addCase(getServerEventAction('read:update'), (state, {payload}) => {
        const conversation = state.byId[payload.conversationId];
        if (conversation && payload.userId === state.userId) {
          applyReadPosition(conversation, payload.lastReadSequence);
          confirmRead(state, conversation.id, conversation.lastReadSequence);
        }
      })
      .addCase(getServerEventAction('message:ack'), (state, {payload}) => {
        if ('message' in payload) {
          storeMessage(state, payload.message);
        }
      })
      .addMatcher(isMessageEvent, (state, action) => storeMessage(state, action.payload))
      .addMatcher(isConversationSaved, (state, {payload}) => {
        const cachedConversation = state.byId[payload.id];
        if (!cachedConversation || cachedConversation.revision < payload.revision) {
          storeConversation(state, payload);
        }
      })
      .addMatcher(api.endpoints.setNotifyPref.matchFulfilled, (state, {payload}) => {
        const conversation = state.byId[payload.conversationId];
        if (conversation) {
          conversation.notifyLevel = payload.level;
        }
      }),
});

export const conversationsReducer = conversationsSlice.reducer;

export const {
  conversationErrorChanged,
  conversationRead,
  conversationsReceived,
  listErrorChanged,
  listLoaded,
} = conversationsSlice.actions;
