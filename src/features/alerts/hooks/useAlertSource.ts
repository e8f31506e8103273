import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';

import {useAppDispatch} from '@shared/hooks/useAppStore';

import {sourceBlurred, sourceFocused} from '../state/alertsSlice';
import type {AlertSource} from '../types';

function useAlertSource(source: AlertSource | null): void {
  const dispatch = useAppDispatch();

  useFocusEffect(
    useCallback(() => {
      if (source) {
        dispatch(sourceFocused(source));
        return () => dispatch(sourceBlurred(source));
      }
    }, [dispatch, source]),
  );
}

/** While the screen is visible, the list's alerts become read and its pushes are not displayed. */
export function useMessageAlertSource(conversationId: string | undefined, parentId: string | null) {
  useAlertSource(
    useMemo(() => (conversationId ? {conversationId, parentId} : null), [conversationId, parentId]),
  );
}

/** While the screen is visible, the load's alerts become read and its pushes are not displayed. */
export function useLoadAlertSource(loadId: string): void {
  useAlertSource(useMemo(() => ({loadId}), [loadId]));
}
