import {useOverlayActions} from './useOverlayActions';

/** Returns a function that opens a dialog and, once it has closed, resolves to the answer. */
export function useConfirm() {
  return useOverlayActions().confirm;
}
