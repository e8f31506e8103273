import {createTransform} from 'redux-persist';

import type {Load} from '@core/api/generated';
import {getPersistedSize, MAX_PERSISTED_BYTES} from '@features/outbox';
import type {PersistOptions} from '@store/persistSlice';

import type {LoadDetailsState} from './loadDetailsSlice';
import type {LoadsById, LoadsState} from './loadsSlice';
import {sortLoads} from './ordering';

/** Returns the leading `values` that fit in one storage entry. */
function limitToStorageEntry<Value extends object>(values: Value[]): Value[] {
  let sizeBytes = 0;
  for (const [index, value] of values.entries()) {
    sizeBytes += getPersistedSize(value);
    if (sizeBytes > MAX_PERSISTED_BYTES) {
      return values.slice(0, index);
    }
  }
  return values;
}

/** The user's own loads and those that need attention are the last to be left out. */
function encodeLoads(byId: LoadsById, _key: unknown, {userId}: LoadsState): Load[] {
  const hasPriority = ({status, atRisk, needsUserIds, driverId}: Load) =>
    status === 'stuck' || atRisk || needsUserIds.includes(userId) || driverId === userId;
  const loads = sortLoads(Object.values(byId), userId);
  return limitToStorageEntry([...new Set([...loads.filter(hasPriority), ...loads])]);
}

export function indexLoads(loads: Load[]): LoadsById {
  return Object.fromEntries(loads.map(load => [load.id, load]));
}

export const LOADS_PERSISTENCE: PersistOptions<LoadsState> = {
  key: 'loads',
  version: 1,
  whitelist: ['byId', 'syncedAt', 'fetchedAt'],
  throttle: 100,
  transforms: [createTransform(encodeLoads, indexLoads, {whitelist: ['byId']})],
};

export const LOAD_DETAILS_PERSISTENCE: PersistOptions<LoadDetailsState> = {
  key: 'loadDetails',
  version: 1,
  whitelist: ['details'],
  transforms: [createTransform(limitToStorageEntry, null, {whitelist: ['details']})],
};
