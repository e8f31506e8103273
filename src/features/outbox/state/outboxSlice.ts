import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiErrorCode} from '@core/api/ApiError';
import type {Message} from '@core/api/generated';
import {getServerEventAction} from '@core/realtime/actions';
import {sessionStarted, signedOut} from '@features/auth';
import type {PersistOptions} from '@store/persistSlice';

import {canCancelUpload, isTransientError, MAX_SEND_ATTEMPTS} from '../services/sendRules';
import type {Attachment, Destination, OutboxItem} from '../types';
import {getDestinationKey, getTargetKey, loadChannelResolved} from './destinations';

interface OutboxState {
  ownerId: string | null;
  /** In the order of sending. */
  items: OutboxItem[];
  /** The percentage of each running upload, by its attachment's `clientId`. */
  uploadProgress: Record<string, number | undefined>;
}

const initialState: OutboxState = {ownerId: null, items: [], uploadProgress: {}};

export const OUTBOX_PERSISTENCE: PersistOptions<OutboxState> = {
  key: 'outbox',
  version: 1,
  whitelist: ['ownerId', 'items'],
};

function findItem(state: OutboxState, clientId: string): OutboxItem | undefined {
  return state.items.find(item => item.clientId === clientId);
}

function removeItem(state: OutboxState, clientId: string): void {
  const index = state.items.findIndex(item => item.clientId === clientId);
  if (index >= 0) {
    state.items.splice(index, 1);
  }
}

function settleItem(state: OutboxState, message: Message): void {
  // A clientId is unique only among one author's messages.
  if (message.authorId === state.ownerId) {
    removeItem(state, message.clientId);
  }
}

const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued(state, action: PayloadAction<OutboxItem>) {
      state.items.push(action.payload);
    },
    itemEmitted(state, {payload: clientId}: PayloadAction<string>) {
      const item = findItem(state, clientId);
      if (item) {
        item.wasEmitted = true;
      }
    },
    attemptFailed(state, {payload}: PayloadAction<{clientId: string; errorCode: ApiErrorCode}>) {
      const item = findItem(state, payload.clientId);
      if (!item) {
        return;
      }
      item.failedAttemptCount += 1;
      item.errorCode = payload.errorCode;
      if (payload.errorCode === 'file_expired') {
        item.attachments = item.attachments.map(attachment => ({...attachment, fileId: null}));
      }
      if (item.failedAttemptCount >= MAX_SEND_ATTEMPTS || !isTransientError(payload.errorCode)) {
        item.sendState = 'failed';
      }
    },
    uploadProgressed(state, {payload}: PayloadAction<{clientId: string; percent: number}>) {
      state.uploadProgress[payload.clientId] = payload.percent;
    },
    uploadEnded(state, {payload}: PayloadAction<Pick<Attachment, 'clientId' | 'fileId'>>) {
      delete state.uploadProgress[payload.clientId];
      const attachment = state.items
        .flatMap(item => item.attachments)
        .find(({clientId}) => clientId === payload.clientId);
      if (attachment) {
        attachment.fileId = payload.fileId;
      }
    },
    /** Keeps the item as failed, so that the user can still retry or delete it. */
    uploadCancelled(state, {payload: clientId}: PayloadAction<string>) {
      const item = findItem(state, clientId);
      if (item && canCancelUpload(item)) {
        item.sendState = 'failed';
        item.errorCode = 'upload_cancelled';
      }
    },
    itemRetried(state, {payload: clientId}: PayloadAction<string>) {
      const item = findItem(state, clientId);
      if (item) {
        item.sendState = 'pending';
        item.failedAttemptCount = 0;
        item.errorCode = null;
      }
    },
    itemDiscarded(state, {payload: clientId}: PayloadAction<string>) {
      removeItem(state, clientId);
    },
    /** Settles the items whose stored copies arrived over HTTP. */
    storedMessagesFetched(state, action: PayloadAction<Message[]>) {
      action.payload.forEach(message => settleItem(state, message));
    },
  },
  extraReducers: builder =>
    builder
      .addCase(getServerEventAction('message:ack'), (state, {payload}) => {
        if ('message' in payload) {
          removeItem(state, payload.clientId);
        }
      })
      .addCase(getServerEventAction('message:new'), (state, {payload}) =>
        settleItem(state, payload),
      )
      .addCase(getServerEventAction('message:update'), (state, {payload}) =>
        settleItem(state, payload),
      )
      .addCase(loadChannelResolved, (state, {payload: {loadId, conversationId}}) => {
        for (const item of state.items) {
          if (getTargetKey(item.target) === getTargetKey({loadId})) {
            item.target = {conversationId};
          }
        }
      })
      .addCase(sessionStarted, (state, {payload: {user}}) =>
        state.ownerId === user.id ? state : {...initialState, ownerId: user.id},
      )
      .addCase(signedOut, (state, {payload}) =>
        payload.reason === 'unauthorized' ? state : initialState,
      ),
  selectors: {
    selectOutboxItems: state => state.items,
    selectOutboxItem: findItem,
    /** Returns a new array; compare it with `shallowEqual`. */
    selectDestinationItems: (state, destination: Destination) =>
      state.items.filter(item => getDestinationKey(item) === getDestinationKey(destination)),
    selectUploadProgress: (state, clientId: string) => state.uploadProgress[clientId],
    selectUnsentCount: state => state.items.length,
  },
});

export const outboxReducer = outboxSlice.reducer;

export const {
  attemptFailed,
  itemDiscarded,
  itemEmitted,
  itemQueued,
  itemRetried,
  storedMessagesFetched,
  uploadCancelled,
  uploadEnded,
  uploadProgressed,
} = outboxSlice.actions;

export const {
  selectDestinationItems,
  selectOutboxItem,
  selectOutboxItems,
  selectUnsentCount,
  selectUploadProgress,
} = outboxSlice.selectors;
