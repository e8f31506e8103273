import {UNCACHED_QUERY} from '@core/api/baseApi';
import {coalesceSync} from '@core/api/coalesceSync';
import {api} from '@core/api/generated';
import {getServerEventAction, isMessageEvent, syncRequested} from '@core/realtime/actions';
import {selectUnreadReplyCount} from '@features/alerts';
import type {AppThunk, RootState, StartListening} from '@store/types';

import {selectEscalations} from '../state/homeSlice';

const alertReceived = getServerEventAction('alert:new');
const messageUpdated = getServerEventAction('message:update');
const threadUpdated = getServerEventAction('thread:update');

export function syncHome(): AppThunk<Promise<void>> {
  return coalesceSync('home', async dispatch => {
    await dispatch(api.endpoints.getHome.initiate(undefined, UNCACHED_QUERY));
  });
}

function changesEscalations(action: unknown, state: RootState): boolean {
  if (isMessageEvent(action)) {
    const {id, escalation} = action.payload;
    // A deleted message has no `escalation`.
    return Boolean(escalation ?? selectEscalations(state)?.some(item => item.messageId === id));
  }
  // A driver's list gains an escalation only when its alert is stored.
  return alertReceived.match(action) && action.payload.kind === 'escalation';
}

function changesUnreadThreads(action: unknown, state: RootState): boolean {
  if (messageUpdated.match(action)) {
    return selectUnreadReplyCount(state, action.payload.parentId) > 0;
  }
  return threadUpdated.match(action);
}

export function registerHomeListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state) =>
      changesEscalations(action, state) ||
      changesUnreadThreads(action, state) ||
      syncRequested.match(action),
    effect: (_action, {dispatch}) => dispatch(syncHome()),
  });
}
