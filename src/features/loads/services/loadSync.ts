import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import type {ApiError} from '@core/api/ApiError';
import {UNCACHED_QUERY} from '@core/api/baseApi';
import {getErrorCode} from '@core/api/errorMessages';
import {fetchAllPages} from '@core/api/fetchAllPages';
import {api, type Load, type LoadPage} from '@core/api/generated';
import {selectIsSignedIn} from '@features/auth';
import type {AppThunk} from '@store/types';

import {detailFailed, detailReceived} from '../state/loadDetailsSlice';
import {
  isNewer,
  loadsErrorChanged,
  loadsReceived,
  selectLoadsById,
  type LoadsById,
} from '../state/loadsSlice';
import {indexLoads} from '../state/persistence';

const PAGE_SIZE = 500;

function fetchLoadPage(cursor: string | undefined): AppThunk<Promise<LoadPage>> {
  return async dispatch => {
    const query = {scope: 'current', limit: PAGE_SIZE, cursor} as const;
    // A running request may predate the change that caused this one.
    await dispatch(api.util.getRunningQueryThunk('listLoads', query));
    return dispatch(api.endpoints.listLoads.initiate(query, UNCACHED_QUERY)).unwrap();
  };
}

/** Keeps each load that an event changed during the request, unless the response's is newer. */
function mergeResponse(loads: Load[], cache: LoadsById, cacheAtRequest: LoadsById): LoadsById {
  const byId = indexLoads(loads);
  for (const load of Object.values(cache)) {
    if (load !== cacheAtRequest[load.id] && !isNewer(byId[load.id], load)) {
      byId[load.id] = load;
    }
  }
  // Unchanged loads keep their identity, so their cards do not render again.
  return copyWithStructuralSharing(cache, byId);
}

export function syncLoads(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cacheAtRequest = selectLoadsById(getState());
    let syncedAt: string | null = null;
    dispatch(loadsErrorChanged(null));
    try {
      const loads = await fetchAllPages(async cursor => {
        const page = await dispatch(fetchLoadPage(cursor));
        syncedAt ??= page.syncedAt;
        return page;
      });
      const byId = mergeResponse(loads, selectLoadsById(getState()), cacheAtRequest);
      dispatch(loadsReceived({byId, syncedAt, fetchedAt: Date.now()}));
    } catch (error) {
      if (selectIsSignedIn(getState())) {
        dispatch(loadsErrorChanged(error as ApiError));
      }
    }
  };
}

/** All calls made during a request share one request after it. */
export function refreshLoadDetail(loadId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(api.util.getRunningQueryThunk('getLoad', {loadId}));
    if (!selectIsSignedIn(getState())) {
      return;
    }
    const {data, error} = await dispatch(api.endpoints.getLoad.initiate({loadId}, UNCACHED_QUERY));
    if (error) {
      dispatch(detailFailed({loadId, errorCode: getErrorCode(error)}));
    } else if (data) {
      const {channelId, files, operatorActions, ...load} = data;
      dispatch(detailReceived({load, channelId, files, operatorActions}));
    }
  };
}
