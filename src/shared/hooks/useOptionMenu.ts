import {useOverlayActions} from './useOverlayActions';

/** Returns `showMenu({title, options})`. */
export function useOptionMenu() {
  return useOverlayActions().showMenu;
}
