import type {ApiError} from '@core/api/ApiError';
import {UNCACHED_QUERY} from '@core/api/baseApi';
import {coalesceSync} from '@core/api/coalesceSync';
import {api} from '@core/api/generated';
import {fetchAllPages} from '@core/api/paging';
import {getServerEventAction, syncRequested} from '@core/realtime/actions';
import {selectIsSignedIn} from '@features/auth';
import type {AppThunk, StartListening} from '@store/types';

import {conversationsReceived} from '../state/conversationsSlice';
import {
  directoryFetchFailed,
  directoryReceived,
  selectDirectoryError,
  selectIsDirectoryLoaded,
  selectMember,
} from '../state/directorySlice';

const USER_PAGE_SIZE = 500;

const messagePosted = getServerEventAction('message:new');

export function refreshDirectory(): AppThunk<Promise<void>> {
  return coalesceSync('directory', async (dispatch, getState) => {
    const {listOperators, listUsers} = api.endpoints;
    try {
      const [users, operatorPage] = await Promise.all([
        fetchAllPages(cursor =>
          dispatch(listUsers.initiate({cursor, limit: USER_PAGE_SIZE}, UNCACHED_QUERY)).unwrap(),
        ),
        dispatch(listOperators.initiate(undefined, UNCACHED_QUERY)).unwrap(),
      ]);
      dispatch(directoryReceived({users, operators: operatorPage.items}));
    } catch (error) {
      if (selectIsSignedIn(getState())) {
        dispatch(directoryFetchFailed(error as ApiError));
      }
    }
  });
}

function fetchUnknownMembers(memberIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectIsDirectoryLoaded(state) && memberIds.some(id => !selectMember(state, id))) {
      dispatch(refreshDirectory());
    }
  };
}

export function registerDirectoryListeners(startListening: StartListening): void {
  startListening({
    actionCreator: syncRequested,
    effect: ({payload}, {dispatch, getState}) => {
      if (payload.reason !== 'periodic' || selectDirectoryError(getState())) {
        dispatch(refreshDirectory());
      }
    },
  });

  startListening({
    actionCreator: conversationsReceived,
    effect: ({payload: conversations}, {dispatch}) =>
      dispatch(fetchUnknownMembers(conversations.flatMap(({memberIds}) => memberIds))),
  });

  startListening({
    actionCreator: messagePosted,
    effect: ({payload: message}, {dispatch}) => {
      if (message.authorKind === 'user') {
        dispatch(fetchUnknownMembers([message.authorId]));
      }
    },
  });
}
