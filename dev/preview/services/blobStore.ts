import {clear, createStore, del, entries, get, set} from 'idb-keyval';

interface StoredBlob {
  blob: Blob;
  storedAtMs: number;
}

export interface BlobStore {
  putBlob(key: string, blob: Blob): Promise<string>;
  getBlob(key: string): Promise<Blob | undefined>;
  getUri(key: string): Promise<string | null>;
  listEntries(): Promise<Array<[string, StoredBlob]>>;
  deleteBlob(key: string): Promise<void>;
  deleteAll(): Promise<void>;
}

function getTabId(): string {
  const tabId = window.sessionStorage.getItem('tabId') ?? window.crypto.randomUUID();
  window.sessionStorage.setItem('tabId', tabId);
  return tabId;
}

/** Keeps blobs in an IndexedDB database of this browser tab, so that they survive a reload. */
export function createBlobStore(name: string): BlobStore {
  const store = createStore(`${name}:${getTabId()}`, 'blobs');
  const objectUrls = new Map<string, string>();

  async function getBlob(key: string): Promise<Blob | undefined> {
    return (await get<StoredBlob>(key, store))?.blob;
  }

  function createUri(key: string, blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    objectUrls.set(key, uri);
    return uri;
  }

  return {
    getBlob,
    async putBlob(key, blob) {
      await set(key, {blob, storedAtMs: Date.now()}, store);
      return createUri(key, blob);
    },
    async getUri(key) {
      const blob = await getBlob(key);
      return blob ? (objectUrls.get(key) ?? createUri(key, blob)) : null;
    },
    listEntries: () => entries<string, StoredBlob>(store),
    deleteBlob: key => del(key, store),
    deleteAll: () => clear(store),
  };
}
