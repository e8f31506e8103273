import {useNavigation} from '@react-navigation/native';

import {UNCACHED_QUERY} from '@core/api/baseApi';
import {getErrorMessage} from '@core/api/errorMessages';
import {api} from '@core/api/generated';
import {useAppDispatch} from '@shared/hooks/useAppStore';
import {useToast} from '@shared/hooks/useToast';
import type {AppThunk} from '@store/types';

import {buildMatchKey, findLoadByKey} from '../services/identifiers';
import {selectSortedLoads} from '../state/loadsSlice';

function findLoadId(identifier: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState) => {
    const key = buildMatchKey(identifier);
    const cachedLoad = findLoadByKey(selectSortedLoads(getState()), key);
    if (cachedLoad) {
      return cachedLoad.id;
    }
    // The server lists an exact match first.
    const {items} = await dispatch(
      api.endpoints.listLoads.initiate({text: key, limit: 1}, UNCACHED_QUERY),
    ).unwrap();
    return findLoadByKey(items, key)?.id;
  };
}

/** Returns a function that opens the load with a typed reference or container number. */
export function useOpenLoadByIdentifier() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();

  return async function openLoad(identifier: string): Promise<void> {
    try {
      const loadId = await dispatch(findLoadId(identifier));
      if (loadId) {
        navigation.navigate('LoadDetail', {loadId});
      } else {
        showToast(`No load matches ${identifier}.`, 'info');
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
