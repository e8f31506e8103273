import {useOverlayActions} from './useOverlayActions';

/** Returns `showToast(message, kind = 'success')`. */
export function useToast() {
  return useOverlayActions().showToast;
}
