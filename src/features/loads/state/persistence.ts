import {createTransform} from 'redux-persist';

import type {Load} from '@core/api/generated';
import {takeWithinSize} from '@shared/utils/persistedSize';
import type {PersistOptions} from '@store/persistSlice';

import type {CachedLoadDetail, LoadDetailsState} from './loadDetailsSlice';
import type {LoadsById, LoadsState} from './loadsSlice';
import {sortLoads} from './ordering';

/** The user's own loads and those that need attention are the last to be left out. */
function encodeLoads(byId: LoadsById, _key: unknown, {userId}: LoadsState): Load[] {
  const hasPriority = ({status, atRisk, needsUserIds, driverId}: Load) =>
    status === 'stuck' || atRisk || needsUserIds.includes(userId) || driverId === userId;
  const loads = sortLoads(Object.values(byId), userId);
  return takeWithinSize([...new Set([...loads.filter(hasPriority), ...loads])]);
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
  transforms: [
    createTransform((details: CachedLoadDetail[]) => takeWithinSize(details), null, {
      whitelist: ['details'],
    }),
  ],
};
