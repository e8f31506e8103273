import {useState} from 'react';

import type {KeyValueStorage} from '@core/device/KeyValueStorage';

export type RecoveryAction = 'retry' | 'discard';

type ResumeRead = (action: RecoveryAction) => void;

/**
 * Suspends each failed storage read until `recoverStorage` is called. If the read rejected instead,
 * redux-persist would overwrite the unread entry with its slice's initial state.
 * A failed write only sets `hasFailedWrite`, because the slice's next change writes it again.
 */
export function useStorageRecovery() {
  const [suspendedReads, setSuspendedReads] = useState<ResumeRead[]>([]);
  const [hasFailedWrite, setHasFailedWrite] = useState(false);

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

    function setItem(key: string, value: string): Promise<void> {
      return storage.setItem(key, value).catch(() => setHasFailedWrite(true));
    }

    return {...storage, getItem, setItem};
  }

  function recoverStorage(action: RecoveryAction): void {
    setSuspendedReads(reads => reads.slice(suspendedReads.length));
    suspendedReads.forEach(resumeRead => resumeRead(action));
  }

  return {hasFailedRead: suspendedReads.length > 0, hasFailedWrite, wrapStorage, recoverStorage};
}
