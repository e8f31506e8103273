import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';

import {api, type FileDetail, type Message} from '@core/api/generated';
import {conversationRemoved, getServerEventAction, syncRequested} from '@core/realtime/actions';
import {signedOut} from '@features/auth';
import type {PersistOptions} from '@store/persistSlice';

const MAX_OPENED_FILES = 300;

/** The signed URLs are left out, so that they are never persisted. */
export type OpenedFile = Omit<FileDetail, 'url' | 'viewUrl'>;

interface OpenedFilesState {
  /** The records of the downloaded files. The most recently added is first. */
  files: OpenedFile[];
  /** The files that the server has confirmed as readable since the socket last connected. */
  verifiedIds: string[];
}

const initialState: OpenedFilesState = {files: [], verifiedIds: []};

export const OPENED_FILES_PERSISTENCE: PersistOptions<OpenedFilesState> = {
  key: 'openedFiles',
  version: 1,
  whitelist: ['files'],
};

const isMessageChange = isAnyOf(
  getServerEventAction('message:update'),
  api.endpoints.deleteMessage.matchFulfilled,
);

function findFile(state: OpenedFilesState, fileId: string): OpenedFile | undefined {
  return state.files.find(file => file.id === fileId);
}

function removeFiles(state: OpenedFilesState, isRemoved: (file: OpenedFile) => boolean): void {
  if (state.files.some(isRemoved)) {
    state.files = state.files.filter(file => !isRemoved(file));
  }
}

function applyMessage(state: OpenedFilesState, message: Message): void {
  if (message.deleted) {
    removeFiles(state, file => file.messageId === message.id);
  }
  for (const record of message.files) {
    const file = findFile(state, record.id);
    if (file) {
      Object.assign(file, record);
    }
  }
}

const openedFilesSlice = createSlice({
  name: 'openedFiles',
  initialState,
  reducers: {
    fileReceived(state, {payload}: PayloadAction<FileDetail>) {
      // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Omits both from `file`.
      const {url, viewUrl, ...file} = payload;
      const cachedFile = findFile(state, file.id);
      if (cachedFile) {
        Object.assign(cachedFile, file);
      } else {
        state.files = [file, ...state.files].slice(0, MAX_OPENED_FILES);
      }
      state.verifiedIds = [...new Set([...state.verifiedIds, file.id])];
    },
    fileRemoved(state, {payload: fileId}: PayloadAction<string>) {
      removeFiles(state, file => file.id === fileId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(conversationRemoved, (state, {payload}) =>
        removeFiles(state, file => file.conversationId === payload.conversationId),
      )
      .addCase(syncRequested, (state, {payload}) => {
        if (payload.reason === 'connect') {
          state.verifiedIds = [];
        }
      })
      .addMatcher(isMessageChange, (state, {payload}) => applyMessage(state, payload))
      .addMatcher(api.endpoints.listMessageChanges.matchFulfilled, (state, {payload}) =>
        payload.items.forEach(message => applyMessage(state, message)),
      ),
  selectors: {
    selectOpenedFile: findFile,
    selectOpenedFiles: state => state.files,
    selectUnverifiedFiles: ({files, verifiedIds}) =>
      files.filter(file => !verifiedIds.includes(file.id)),
  },
});

export const openedFilesReducer = openedFilesSlice.reducer;

export const {fileReceived, fileRemoved} = openedFilesSlice.actions;

export const {selectOpenedFile, selectOpenedFiles, selectUnverifiedFiles} =
  openedFilesSlice.selectors;
