import {isAnyOf} from '@reduxjs/toolkit';

import {UNCACHED_QUERY} from '@core/api/baseApi';
import {coalesceSync} from '@core/api/coalesceSync';
import {api, type Message} from '@core/api/generated';
import {getServerEventAction, syncRequested} from '@core/realtime/actions';
import {selectCurrentUser} from '@features/auth';
import type {AppThunk, RootState, StartListening} from '@store/types';

const isActionEvent = isAnyOf(
  getServerEventAction('operator:reply'),
  getServerEventAction('message:update'),
);

/** A failed request keeps the cached list; the next sync repeats it. */
export function refreshWaitingApprovals(): AppThunk<Promise<void>> {
  return coalesceSync('approvals', async dispatch => {
    await dispatch(api.endpoints.listWaitingApprovals.initiate(undefined, UNCACHED_QUERY));
  });
}

function selectHasOwnAction(state: RootState, message: Message): boolean {
  const userId = selectCurrentUser(state)?.id;
  return message.operatorActions.some(({requestedBy}) => requestedBy === userId);
}

export function registerApprovalListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state) =>
      syncRequested.match(action) ||
      (isActionEvent(action) && selectHasOwnAction(state, action.payload)),
    effect: (_action, {dispatch}) => dispatch(refreshWaitingApprovals()),
  });
}
