import {createContext, useContext} from 'react';

import type {Conversation} from '@core/api/generated';

/** Provided by the loads feature, which this feature must not import. */
export const StuckLoadIdsContext = createContext<string[]>([]);

/** Returns whether the channel links to a stuck load. */
export function useIsLoadStuck({linkType, linkId}: Partial<Conversation>): boolean {
  const stuckLoadIds = useContext(StuckLoadIdsContext);
  return linkType === 'load' && stuckLoadIds.some(id => id === linkId);
}
