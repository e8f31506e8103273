import {useState} from 'react';

import type {KeyValueStorage} from '@core/device/KeyValueStorage';

export type RecoveryAction = 'retry' | 'discard';

type ResumeRead = (action: RecoveryAction) => void;

/**
 * Suspends each failed storage read until `recover` is called. If the read rejected instead,
 * redux-persist would overwrite the unread entry with its slice's initial state.
 */
export function useStorageRecovery() {
  const [suspendedReads, setSuspendedReads] = useState<ResumeRead[]>([]);

  function waitForRecovery(): Promise<RecoveryAction> {
    return new Promise(resolve => setSuspendedReads(reads => [...reads, resolve]));
  }

  function wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    async function getItem(key: string): Promise<string | null> {
      try {
        return await storage.getItem(key);
      } catch {
        return (await waitForRecovery()) === 'retry' ? getItem(key) : null;
      }
    }
    return {...storage, getItem};
  }

  function recover(action: RecoveryAction): void {
    setSuspendedReads(reads => reads.slice(suspendedReads.length));
    suspendedReads.forEach(resumeRead => resumeRead(action));
  }

  return {hasFailedRead: suspendedReads.length > 0, wrapStorage, recover};
}
