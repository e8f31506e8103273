import {createSelector, lruMemoize} from '@reduxjs/toolkit';

import type {Load} from '@core/api/generated';

import {buildLoadIndex} from '../services/identifiers';
import {selectLoadsById, type LoadsById} from './loadsSlice';

function hasSameIdentifiers(load: Load, otherLoad: Load | undefined): boolean {
  return load.reference === otherLoad?.reference && load.container === otherLoad.container;
}

function hasSameIndexEntries(loadsById: LoadsById, otherLoadsById: LoadsById): boolean {
  return (
    loadsById.size === otherLoadsById.size &&
    Array.from(loadsById.values()).every(load =>
      hasSameIdentifiers(load, otherLoadsById.get(load.id)),
    )
  );
}

/** Ignores the changes that do not affect the index, on which every message's text depends. */
export const selectLoadIndex = createSelector(
  [selectLoadsById],
  lruMemoize((loadsById: LoadsById) => buildLoadIndex(loadsById.values()), hasSameIndexEntries),
);
