import type {Unsubscribe} from './createEmitter';

export interface NetworkService {
  /**
   * Calls `listener` with the current state, then on each change. A switch to another network is
   * reported as offline, then online.
   */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
