import {skipToken} from '@reduxjs/toolkit/query';

import {useGetLoadQuery, type Load} from '@core/api/generated';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectAreLoadsFetched} from '../state/loadsSlice';
import {selectLoad} from '../state/selectors';

/** Returns a cached load, or fetches one that is too old to be in the list. */
export function useLoad(loadId: string | null | undefined): Load | undefined {
  const cachedLoad = useAppSelector(state => selectLoad(state, loadId));
  const isListFetched = useAppSelector(selectAreLoadsFetched);
  const {currentData} = useGetLoadQuery(
    loadId && isListFetched && !cachedLoad ? {loadId} : skipToken,
    {refetchOnMountOrArgChange: false},
  );

  return cachedLoad ?? currentData;
}
