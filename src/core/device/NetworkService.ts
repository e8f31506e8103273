import type {Unsubscribe} from './createEmitter';

export interface NetworkService {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
