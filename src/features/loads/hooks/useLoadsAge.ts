import {useAppSelector} from '@shared/hooks/useAppStore';
import {formatTimeAgo} from '@shared/utils/time';

import {selectLoadsFetchedAt, selectLoadsSyncedAt} from '../state/loadsSlice';

/** The server syncs with the platform once a minute. */
const PLATFORM_OUTAGE_THRESHOLD_MS = 5 * 60_000;

export function useLoadsAge(now: number) {
  const syncedAt = useAppSelector(selectLoadsSyncedAt);
  const fetchedAt = useAppSelector(selectLoadsFetchedAt);

  if (!syncedAt || !fetchedAt) {
    return {ageText: undefined, isPlatformDown: false};
  }
  return {
    ageText: `Updated ${formatTimeAgo(syncedAt, now)}`,
    isPlatformDown: fetchedAt - Date.parse(syncedAt) > PLATFORM_OUTAGE_THRESHOLD_MS,
  };
}
