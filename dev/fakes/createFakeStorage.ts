import type {KeyValueStorage} from '@core/device/KeyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
}

export function createFakeStorage(): FakeStorage {
  const items = new Map<string, string>();

  return {
    items,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
