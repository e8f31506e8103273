import type {AppThunk} from '@store/types';

/**
 * Runs `sync` while a user is signed in, one run at a time for each `key`. A running sync may
 * predate the change that caused a call, so all calls made during it share one more run after it.
 */
export function coalesceSync(key: string, sync: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {runningSyncs, serverAccess}) => {
    await runningSyncs.get(key);
    if (!runningSyncs.has(key) && serverAccess.getToken()) {
      const run = dispatch(sync).finally(() => runningSyncs.delete(key));
      runningSyncs.set(key, run);
    }
    await runningSyncs.get(key);
  };
}
