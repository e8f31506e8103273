import type {KeyValueStorage} from '@core/device/KeyValueStorage';

/** Uses sessionStorage, so that each browser tab is a separate device. */
export function createStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => window.sessionStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => window.sessionStorage.setItem(keyPrefix + key, value),
    removeItem: async key => window.sessionStorage.removeItem(keyPrefix + key),
  };
}
