import {weakMapMemoize} from '@reduxjs/toolkit';

import type {Load} from '@core/api/generated';

import {findNextDeadline, isOpen} from '../services/deadlines';

const LATEST_TIME = Number.MAX_SAFE_INTEGER;

const getSortKey = weakMapMemoize((load: Load) => {
  const deadline = findNextDeadline(load);
  const etaTime = load.eta ? Date.parse(load.eta) : LATEST_TIME;
  return {
    isActive: isOpen(load) || deadline !== undefined,
    deadlineTime: deadline ? Date.parse(deadline.date) : LATEST_TIME,
    // Negated, so that the most recently closed load is first.
    eventTime: isOpen(load) ? etaTime : -Date.parse(load.statusChangedAt),
  };
});

type RankedLoad = ReturnType<typeof rankLoad>;

function getGroupIndex(load: Load, userId: string): number {
  if (!getSortKey(load).isActive) {
    return 2;
  }
  return load.driverId === userId ? 0 : 1;
}

function rankLoad(load: Load, userId: string) {
  return {load, groupIndex: getGroupIndex(load, userId), key: getSortKey(load)};
}

function compareRanks(first: RankedLoad, second: RankedLoad): number {
  return (
    first.groupIndex - second.groupIndex ||
    first.key.deadlineTime - second.key.deadlineTime ||
    first.key.eventTime - second.key.eventTime ||
    (first.load.reference < second.load.reference ? -1 : 1)
  );
}

/** Orders the loads that `userId` drives, then other active loads, each by deadline and ETA. */
export function sortLoads(loads: Load[], userId: string): Load[] {
  return loads
    .map(load => rankLoad(load, userId))
    .sort(compareRanks)
    .map(({load}) => load);
}

/** Returns a copy of `sortedLoads` with `load` at the index that a binary search finds. */
export function insertLoad(sortedLoads: Load[], load: Load, userId: string): Load[] {
  let start = 0;
  let end = sortedLoads.length;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if (compareRanks(rankLoad(sortedLoads[middle], userId), rankLoad(load, userId)) < 0) {
      start = middle + 1;
    } else {
      end = middle;
    }
  }
  return sortedLoads.slice(0, start).concat(load, sortedLoads.slice(start));
}
