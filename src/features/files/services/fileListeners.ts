import {isAnyOf} from '@reduxjs/toolkit';

import {api} from '@core/api/generated';
import {syncRequested} from '@core/realtime/actions';
import {signedOut} from '@features/auth';
import type {StartListening} from '@store/types';

import {
  selectOpenedFile,
  selectOpenedFiles,
  selectUnverifiedFiles,
} from '../state/openedFilesSlice';
import {getCacheKey, refreshFile} from './downloads';

const MAX_VERIFIED_FILES_PER_SYNC = 10;

const isFileChange = isAnyOf(
  api.endpoints.setFileKind.matchFulfilled,
  api.endpoints.setFileLoad.matchFulfilled,
  api.endpoints.shareFileToLoadChannel.matchFulfilled,
);

export function registerFileListeners(startListening: StartListening): void {
  // A download is deleted with its record. Sign-out clears the whole directory instead.
  startListening({
    predicate: (action, state, previousState) =>
      !signedOut.match(action) && selectOpenedFiles(state) !== selectOpenedFiles(previousState),
    effect: async (_action, {getOriginalState, getState, extra: {services}}) => {
      const removedFiles = selectOpenedFiles(getOriginalState()).filter(
        file => !selectOpenedFile(getState(), file.id),
      );
      await Promise.all(
        removedFiles.map(file => services.fileStore.deleteDownload(getCacheKey(file))),
      );
    },
  });

  // A message may have been deleted, or access lost, while the socket was closed.
  startListening({
    actionCreator: syncRequested,
    effect: (_action, {dispatch, getState}) =>
      selectUnverifiedFiles(getState())
        .slice(0, MAX_VERIFIED_FILES_PER_SYNC)
        .forEach(file => dispatch(refreshFile(file.id))),
  });

  // These responses lack `canShare`, which depends on the file's load and its shared copy.
  startListening({
    predicate: isFileChange,
    effect: ({meta}, {dispatch, getState}) => {
      const {fileId} = meta.arg.originalArgs;
      if (selectOpenedFile(getState(), fileId)) {
        dispatch(refreshFile(fileId));
      }
    },
  });
}
