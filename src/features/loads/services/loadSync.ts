import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';

import type {ApiError} from '@core/api/ApiError';
import {UNCACHED_QUERY} from '@core/api/baseApi';
import {coalesceSync} from '@core/api/coalesceSync';
import {getErrorCode} from '@core/api/errorMessages';
import {api, type Load} from '@core/api/generated';
import {fetchAllPages} from '@core/api/paging';
import {selectIsSignedIn} from '@features/auth';
import type {AppThunk} from '@store/types';

import {detailFailed, detailReceived} from '../state/loadDetailsSlice';
import {
  indexLoads,
  isNewer,
  loadsErrorChanged,
  loadsReceived,
  selectLoadsById,
  type LoadsById,
} from '../state/loadsSlice';

const PAGE_SIZE = 500;

const {getLoad, listLoads} = api.endpoints;

/** Keeps each load that an event changed during the request, unless the response's is newer. */
function mergeResponse(loads: Load[], cache: LoadsById, cacheAtRequest: LoadsById): Load[] {
  const loadsById = indexLoads(loads);
  for (const load of cache.values()) {
    if (load !== cacheAtRequest.get(load.id) && !isNewer(loadsById.get(load.id), load)) {
      loadsById.set(load.id, load);
    }
  }
  // Unchanged loads keep their identity, so their cards do not render again.
  return Array.from(loadsById.values(), load =>
    copyWithStructuralSharing(cache.get(load.id), load),
  );
}

export function syncLoads(): AppThunk<Promise<void>> {
  return coalesceSync('loads', async (dispatch, getState) => {
    const cacheAtRequest = selectLoadsById(getState());
    let syncedAt: string | null = null;
    dispatch(loadsErrorChanged(null));
    try {
      const loads = await fetchAllPages(async cursor => {
        const query = {scope: 'current', limit: PAGE_SIZE, cursor} as const;
        const page = await dispatch(listLoads.initiate(query, UNCACHED_QUERY)).unwrap();
        syncedAt ??= page.syncedAt;
        return page;
      });
      const items = mergeResponse(loads, selectLoadsById(getState()), cacheAtRequest);
      dispatch(loadsReceived({items, syncedAt, fetchedAt: Date.now()}));
    } catch (error) {
      if (selectIsSignedIn(getState())) {
        dispatch(loadsErrorChanged(error as ApiError));
      }
    }
  });
}

export function refreshLoadDetail(loadId: string): AppThunk<Promise<void>> {
  return coalesceSync(`load:${loadId}`, async dispatch => {
    const {data, error} = await dispatch(getLoad.initiate({loadId}, UNCACHED_QUERY));
    if (error) {
      dispatch(detailFailed({loadId, errorCode: getErrorCode(error)}));
    } else if (data) {
      const {channelId, files, operatorActions, ...load} = data;
      dispatch(detailReceived({load, channelId, files, operatorActions}));
    }
  });
}
