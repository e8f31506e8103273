import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ApiErrorCode} from '@core/api/ApiError';
import type {Load, LoadDetail, Message} from '@core/api/generated';
import {conversationRemoved} from '@core/realtime/actions';
import {signedOut} from '@features/auth';

const MAX_CACHED_DETAILS = 100;

export interface CachedLoadDetail extends Omit<LoadDetail, keyof Load> {
  load: Load;
}

export interface LoadDetailsState {
  /** The most recently fetched detail is first. */
  details: CachedLoadDetail[];
  /** One load id for each mounted detail screen. */
  openIds: string[];
  errorCodesById: Record<string, ApiErrorCode | undefined>;
}

const initialState: LoadDetailsState = {details: [], openIds: [], errorCodesById: {}};

function removeDetail(state: LoadDetailsState, loadId: string): void {
  state.details = state.details.filter(({load}) => load.id !== loadId);
}

function replaceMessageFiles(detail: CachedLoadDetail, message: Message, isPrivate: boolean): void {
  const {id: messageId, conversationId, parentId, sequence} = message;
  const otherFiles = detail.files.filter(file => file.messageId !== messageId);
  const messageFiles = message.files
    .filter(file => file.loadId === detail.load.id)
    .map(file => ({...file, messageId, conversationId, parentId, sequence, isPrivate}));

  if (messageFiles.length > 0 || otherFiles.length < detail.files.length) {
    detail.files = [...messageFiles, ...otherFiles].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  }
}

const loadDetailsSlice = createSlice({
  name: 'loadDetails',
  initialState,
  reducers: {
    detailOpened(state, {payload: loadId}: PayloadAction<string>) {
      state.openIds.push(loadId);
      delete state.errorCodesById[loadId];
    },
    detailClosed(state, {payload: loadId}: PayloadAction<string>) {
      const closedIndex = state.openIds.indexOf(loadId);
      state.openIds = state.openIds.filter((_id, index) => index !== closedIndex);
    },
    detailReceived(state, {payload: detail}: PayloadAction<CachedLoadDetail>) {
      removeDetail(state, detail.load.id);
      state.details = [detail, ...state.details].slice(0, MAX_CACHED_DETAILS);
      delete state.errorCodesById[detail.load.id];
    },
    detailFailed(state, {payload}: PayloadAction<{loadId: string; errorCode: ApiErrorCode}>) {
      state.errorCodesById[payload.loadId] = payload.errorCode;
      if (payload.errorCode === 'not_found') {
        removeDetail(state, payload.loadId);
      }
    },
    messageFilesChanged(state, {payload}: PayloadAction<{message: Message; isPrivate: boolean}>) {
      state.details.forEach(detail =>
        replaceMessageFiles(detail, payload.message, payload.isPrivate),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(conversationRemoved, (state, {payload}) => {
        const isReadable = (item: {conversationId: string}) =>
          item.conversationId !== payload.conversationId;
        for (const detail of state.details) {
          detail.files = detail.files.filter(isReadable);
          detail.operatorActions = detail.operatorActions.filter(isReadable);
        }
      }),
  selectors: {
    selectLoadDetail: (state, loadId: string) => state.details.find(({load}) => load.id === loadId),
    selectDetailErrorCode: (state, loadId: string) => state.errorCodesById[loadId],
    selectOpenLoadIds: state => state.openIds,
  },
});

export const loadDetailsReducer = loadDetailsSlice.reducer;

export const {detailClosed, detailFailed, detailOpened, detailReceived, messageFilesChanged} =
  loadDetailsSlice.actions;

export const {selectDetailErrorCode, selectLoadDetail, selectOpenLoadIds} =
  loadDetailsSlice.selectors;
