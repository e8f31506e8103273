import {createSelector} from '@reduxjs/toolkit';
import {useEffect} from 'react';

import {getErrorMessage} from '@core/api/errorMessages';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

import {refreshDirectory} from '../services/directorySync';
import {
  selectActiveUsers,
  selectAvailableOperators,
  selectDirectoryError,
  selectIsDirectoryLoaded,
  type Member,
} from '../state/directorySlice';
import {selectUserId} from '../state/selectors';

const selectOtherMembers = createSelector(
  [selectActiveUsers, selectAvailableOperators, selectUserId],
  (users, operators, userId): Member[] => [...users.filter(({id}) => id !== userId), ...operators],
);

/** Returns the people and operators whom the user can pick, and refetches them on mount. */
export function useSelectableMembers() {
  const dispatch = useAppDispatch();
  const members = useAppSelector(selectOtherMembers);
  const isLoaded = useAppSelector(selectIsDirectoryLoaded);
  const error = useAppSelector(selectDirectoryError);

  useEffect(() => {
    dispatch(refreshDirectory());
  }, [dispatch]);

  return {
    members,
    isLoading: !isLoaded && !error,
    errorMessage: !isLoaded && error ? getErrorMessage(error) : undefined,
    refetch: () => dispatch(refreshDirectory()),
  };
}
