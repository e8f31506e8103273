import {createContext, useContext} from 'react';

import type {OverlayActions} from '../types/overlays';

export const OverlayContext = createContext<OverlayActions | null>(null);

export function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayContext);
  if (!actions) {
    throw new Error('useOverlayActions requires an OverlayProvider ancestor.');
  }
  return actions;
}
