import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';

import type {KeyValueStorage} from '@core/device/KeyValueStorage';

export interface PersistOptions<State> extends Pick<
  PersistConfig<State>,
  'key' | 'throttle' | 'transforms'
> {
  /** Increase it, and add a migration, whenever the persisted shape changes. */
  version: number;
  migrations?: MigrationManifest;
  whitelist: (keyof State & string)[];
}

/** Each slice has its own storage key, because Android limits the size of one entry. */
export function persistSlice<State>(
  storage: KeyValueStorage,
  reducer: Reducer<State>,
  {migrations = {}, ...options}: PersistOptions<State>,
): Reducer<State> {
  // After its default timeout, redux-persist would overwrite stored state with initial state.
  const config = {...options, storage, migrate: createMigrate(migrations), timeout: 0};
  // The cast hides redux-persist's private `_persist` key from the state type.
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
