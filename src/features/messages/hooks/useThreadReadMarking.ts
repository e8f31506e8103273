import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {selectIsForeground} from '@core/realtime/connectionSlice';
import {threadRead} from '@features/alerts';
import {useAppDispatch, useAppSelector} from '@shared/hooks/useAppStore';

/** Marks the thread of `parentId` read up to `visibleSequence` while the user can see the screen. */
export function useThreadReadMarking(
  parentId: string | null,
  visibleSequence: number | undefined,
): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (parentId && visibleSequence && isFocused && isForeground) {
      dispatch(threadRead({parentId, sequence: visibleSequence}));
    }
  }, [dispatch, isFocused, isForeground, parentId, visibleSequence]);
}
