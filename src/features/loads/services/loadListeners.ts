import {api, type Message} from '@core/api/generated';
import {getServerEventAction, isMessageEvent, syncRequested} from '@core/realtime/actions';
import {selectConversation} from '@features/conversations';
import type {AppThunk, RootState, StartListening} from '@store/types';

import {
  detailOpened,
  messageFilesChanged,
  selectLoadDetail,
  selectOpenLoadIds,
} from '../state/loadDetailsSlice';
import {loadsReceived, selectLoadsError, selectLoadsFetchedAt} from '../state/loadsSlice';
import {selectOwnLoads} from '../state/selectors';
import {isOpen} from './deadlines';
import {refreshLoadDetail, syncLoads} from './loadSync';

/** Live events keep the list current, so the periodic sync refetches it only this often. */
const LIST_REFETCH_INTERVAL_MS = 120_000;
const MAX_PREFETCHED_DETAILS = 10;

function selectIsRefetchDue(state: RootState): boolean {
  const ageMs = Date.now() - (selectLoadsFetchedAt(state) ?? 0);
  return ageMs >= LIST_REFETCH_INTERVAL_MS || selectLoadsError(state) !== null;
}

function applyMessage(message: Message): AppThunk {
  return (dispatch, getState) => {
    if (message.files.length > 0 || message.deleted) {
      const conversation = selectConversation(getState(), message.conversationId);
      dispatch(messageFilesChanged({message, isPrivate: conversation?.visibility === 'private'}));
    }
    const records = [message, ...message.files, ...message.operatorActions];
    for (const loadId of new Set(selectOpenLoadIds(getState()))) {
      if (records.some(record => record.loadId === loadId)) {
        dispatch(refreshLoadDetail(loadId));
      }
    }
  };
}

export function registerLoadListeners(startListening: StartListening): void {
  startListening({
    actionCreator: syncRequested,
    effect: ({payload: {reason}}, {dispatch, getState}) => {
      if (reason !== 'periodic' || selectIsRefetchDue(getState())) {
        dispatch(syncLoads());
      }
      new Set(selectOpenLoadIds(getState())).forEach(id => dispatch(refreshLoadDetail(id)));
    },
  });

  startListening({
    actionCreator: getServerEventAction('loads:refresh'),
    effect: (_action, {dispatch}) => dispatch(syncLoads()),
  });

  startListening({
    actionCreator: detailOpened,
    effect: ({payload: loadId}, {dispatch}) => dispatch(refreshLoadDetail(loadId)),
  });

  // A driver's open loads are fetched before they are opened, to be readable offline.
  startListening({
    actionCreator: loadsReceived,
    effect: (_action, {dispatch, getState}) =>
      selectOwnLoads(getState())
        .filter(isOpen)
        .slice(0, MAX_PREFETCHED_DETAILS)
        .filter(load => !selectLoadDetail(getState(), load.id))
        .forEach(load => dispatch(refreshLoadDetail(load.id))),
  });

  startListening({
    predicate: isMessageEvent,
    effect: ({payload: message}, {dispatch}) => dispatch(applyMessage(message)),
  });

  startListening({
    predicate: api.endpoints.listMessageChanges.matchFulfilled,
    effect: ({payload}, {dispatch}) =>
      payload.items.forEach(message => dispatch(applyMessage(message))),
  });
}
