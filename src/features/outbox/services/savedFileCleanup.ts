import type {RootState, StartListening} from '@store/types';

import {selectDraftsByKey} from '../state/draftsSlice';
import {selectOutboxItems} from '../state/outboxSlice';

function listSavedPaths(state: RootState): string[] {
  return [...selectOutboxItems(state), ...Object.values(selectDraftsByKey(state))]
    .flatMap(content => content.attachments ?? [])
    .map(attachment => attachment.relativePath);
}

/** Deletes a saved file once neither a draft nor an outbox item refers to it. */
export function registerSavedFileCleanup(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) =>
      selectOutboxItems(state) !== selectOutboxItems(previousState) ||
      selectDraftsByKey(state) !== selectDraftsByKey(previousState),
    effect: async (_action, {getOriginalState, getState, extra: {services}}) => {
      const keptPaths = new Set(listSavedPaths(getState()));
      const unusedPaths = listSavedPaths(getOriginalState()).filter(path => !keptPaths.has(path));
      // Sign-out deletes the whole directory at the same time.
      await Promise.allSettled(unusedPaths.map(path => services.fileStore.deleteFile(path)));
    },
  });
}
