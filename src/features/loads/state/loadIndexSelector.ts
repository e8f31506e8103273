import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import type {Load} from '@core/api/generated';

import {isOpen} from '../services/deadlines';
import {buildLoadIndex, getMatchKeys, type LoadIndex} from '../services/identifiers';
import {selectLoadsById, type LoadsById} from './loadsSlice';

function hasSameIndexEntry(load: Load, otherLoad: Load | undefined): boolean {
  return (
    load === otherLoad ||
    (load.reference === otherLoad?.reference &&
      load.container === otherLoad.container &&
      isOpen(load) === isOpen(otherLoad))
  );
}

function hasSameIndexEntries(loadsById: LoadsById, otherLoadsById: LoadsById): boolean {
  return (
    loadsById.size === otherLoadsById.size &&
    Array.from(loadsById.values()).every(load =>
      hasSameIndexEntry(load, otherLoadsById.get(load.id)),
    )
  );
}

function buildIndex(loadsById: LoadsById): LoadIndex {
  const loads = Array.from(loadsById.values());
  // A container is reused, and a later entry replaces an earlier one, so its open load wins.
  const entries = [...loads.filter(load => !isOpen(load)), ...loads.filter(isOpen)].flatMap(
    load => [
      [getMatchKeys(load).container, load.id],
      [getMatchKeys(load).reference, load.id],
    ],
  );
  return buildLoadIndex(Object.fromEntries(entries));
}

/** Ignores the changes that do not affect the index, on which every message's text depends. */
export const selectLoadIndex = createSelector(
  [selectLoadsById],
  lruMemoize(buildIndex, hasSameIndexEntries),
);
