import {createSelector} from '@reduxjs/toolkit';
import type {ReactNode} from 'react';
import {shallowEqual} from 'react-redux';

import {StuckLoadIdsContext} from '@features/conversations';
import {useAppSelector} from '@shared/hooks/useAppStore';

import {selectLoadsByFilter} from '../state/selectors';

const selectStuckLoadIds = createSelector([selectLoadsByFilter], ({stuck}) =>
  stuck.map(load => load.id),
);

interface StuckLoadsProviderProps {
  children: ReactNode;
}

/** Lets the conversations feature mark the channels of stuck loads. */
export function StuckLoadsProvider({children}: StuckLoadsProviderProps) {
  const stuckLoadIds = useAppSelector(selectStuckLoadIds, shallowEqual);

  return <StuckLoadIdsContext value={stuckLoadIds}>{children}</StuckLoadIdsContext>;
}
