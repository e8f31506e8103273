import {useEffect} from 'react';

import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {refreshLoadDetail} from '../services/loadSync';
import {
  detailClosed,
  detailOpened,
  selectDetailErrorCode,
  selectLoadDetail,
} from '../state/loadDetailsSlice';
import {selectLoad} from '../state/selectors';

/** Keeps a load's detail current while mounted. `load` is usually cached before `detail` is. */
export function useLoadDetail(loadId: string) {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(detailOpened(loadId));
    return () => {
      dispatch(detailClosed(loadId));
    };
  }, [dispatch, loadId]);

  return {
    load: useAppSelector(state => selectLoad(state, loadId)),
    detail: useAppSelector(state => selectLoadDetail(state, loadId)),
    errorCode: useAppSelector(state => selectDetailErrorCode(state, loadId)),
    refetch: () => dispatch(refreshLoadDetail(loadId)),
  };
}
