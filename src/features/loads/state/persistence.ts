import {createTransform} from 'redux-persist';

import type {Load} from '@core/api/generated';
import {createSizeLimitTransform, takeWithinSize} from '@shared/utils/persistedSize';
import type {PersistOptions} from '@store/persistSlice';

import type {LoadDetailsState} from './loadDetailsSlice';
import type {LoadsState} from './loadsSlice';

/** The user's own loads and those that need attention are the last to be left out. */
function limitLoads(loads: Load[], _key: unknown, {userId}: LoadsState): Load[] {
  const hasPriority = ({status, atRisk, needsUserIds, driverId}: Load) =>
    status === 'stuck' || atRisk || needsUserIds.includes(userId) || driverId === userId;
  const otherLoads = loads.filter(load => !hasPriority(load));
  const keptLoads = new Set(takeWithinSize(loads.filter(hasPriority).concat(otherLoads)));
  return loads.filter(load => keptLoads.has(load));
}

export const LOADS_PERSISTENCE: PersistOptions<LoadsState> = {
  key: 'loads',
  version: 1,
  whitelist: ['items', 'syncedAt', 'fetchedAt'],
  throttle: 500,
  transforms: [createTransform(limitLoads, null, {whitelist: ['items']})],
};

export const LOAD_DETAILS_PERSISTENCE: PersistOptions<LoadDetailsState> = {
  key: 'loadDetails',
  version: 1,
  whitelist: ['details'],
  transforms: [createSizeLimitTransform('details')],
};
