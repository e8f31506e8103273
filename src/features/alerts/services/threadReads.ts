import {isAnyOf} from '@reduxjs/toolkit';

import {coalesceSync} from '@core/api/coalesceSync';
import {getErrorCode} from '@core/api/errorMessages';
import {api} from '@core/api/generated';
import {syncRequested} from '@core/realtime/actions';
import type {AppThunk, StartListening} from '@store/types';

import {selectPendingThreadReads, threadRead, threadReadSent} from '../state/threadsSlice';

const {markThreadRead} = api.endpoints;

/** Sends the pending reads. The next sync repeats those that fail, unless the thread is gone. */
export function sendThreadReads(): AppThunk<Promise<void>> {
  return coalesceSync('threadReads', async (dispatch, getState) => {
    for (const [parentId, sequence] of Object.entries(selectPendingThreadReads(getState()))) {
      const request = {messageId: parentId, threadReadRequest: {sequence}};
      const {error} = await dispatch(markThreadRead.initiate(request, {track: false}));
      if (!error || getErrorCode(error) === 'not_found') {
        dispatch(threadReadSent({parentId, sequence}));
      }
    }
  });
}

export function registerThreadReadListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(threadRead, syncRequested),
    effect: (_action, {dispatch}) => dispatch(sendThreadReads()),
  });
}
