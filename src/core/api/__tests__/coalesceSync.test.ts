import {createTestStore} from '@dev/testing/createTestStore';
import {signedOut} from '@features/auth';

import {coalesceSync} from '../coalesceSync';

async function startSync() {
  const {store} = await createTestStore();
  let finishFirstRun;
  const firstRun = new Promise(resolve => (finishFirstRun = resolve));
  const sync = jest.fn().mockReturnValueOnce(firstRun).mockResolvedValue(undefined);
  const requestSync = (key = 'first') => store.dispatch(coalesceSync(key, sync));
  requestSync();
  await jest.advanceTimersByTimeAsync(0);
  return {store, sync, requestSync, finishFirstRun};
}

test('calls made during a run share one more run', async () => {
  const {sync, requestSync, finishFirstRun} = await startSync();
  const calls = [requestSync(), requestSync(), requestSync()];

  finishFirstRun();
  await Promise.all(calls);

  expect(sync).toHaveBeenCalledTimes(2);
});

test('a run does not delay another key', async () => {
  const {sync, requestSync} = await startSync();

  await requestSync('second');

  expect(sync).toHaveBeenCalledTimes(2);
});

test('a waiting call does not run after sign-out', async () => {
  const {store, sync, requestSync, finishFirstRun} = await startSync();
  const call = requestSync();

  store.dispatch(signedOut({reason: 'user'}));
  finishFirstRun();
  await call;

  expect(sync).toHaveBeenCalledTimes(1);
});
