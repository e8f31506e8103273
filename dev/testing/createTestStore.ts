import type {Session} from '@core/api/generated';
import {selectAuthStatus, sessionStarted} from '@features/auth';
import {createStore, type AppStore} from '@store/createStore';
import type {RootState} from '@store/types';

import {createFakeServices, type FakeServices} from '../fakes/createFakeServices';
import {buildSession} from './builders';
import {createFakeTransport, type FakeTransport} from './createFakeTransport';

export interface TestStoreOptions {
  /** Reuse an earlier store's services to simulate a restart. */
  services?: FakeServices;
  transport?: FakeTransport;
  /** Started unless a stored session is restored. `null` starts none. */
  session?: Session | null;
}

export async function createTestStore({
  services = createFakeServices(),
  transport = createFakeTransport(),
  session = buildSession(),
}: TestStoreOptions = {}) {
  const {store, persistor} = createStore(services, transport);
  await waitForState(store, state => selectAuthStatus(state) !== 'restoring');
  if (session && selectAuthStatus(store.getState()) === 'signedOut') {
    store.dispatch(sessionStarted(session));
  }
  return {store, persistor, services, transport};
}

/** Writes pending changes, then returns the UTF-8 size of a slice's storage entry. */
export async function measureStoredBytes(
  {persistor, services}: Awaited<ReturnType<typeof createTestStore>>,
  sliceKey: string,
): Promise<number> {
  await persistor.flush();
  const entry = await services.storage.getItem(`persist:${sliceKey}`);
  if (entry === null) {
    throw new Error(`sliceKey=${sliceKey} has no storage entry`);
  }
  return new TextEncoder().encode(entry).length;
}

export function waitForState(
  store: AppStore,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    checkState();

    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
  });
}
