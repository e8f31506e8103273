import type {ApiErrorCode} from '@core/api/ApiError';
import {selectIsConnected} from '@core/realtime/connectionSlice';
import {selectIsSignedIn} from '@features/auth';
import type {RootState, StartListening} from '@store/types';

import {getTargetKey} from '../state/destinations';
import {attemptFailed, selectOutboxItem, selectOutboxItems} from '../state/outboxSlice';
import type {ListenerApi, OutboxItem} from '../types';
import {registerSavedFileCleanup} from './savedFileCleanup';
import {isDeferralError} from './sendRules';
import {runNextStep} from './sendSteps';

const RETRY_DELAY_MS = 2_000;
const MAX_DEFERRAL_DELAY_MS = 30_000;

function selectCanSend(state: RootState): boolean {
  return selectIsSignedIn(state) && selectIsConnected(state);
}

function selectNextItem(state: RootState, targetKey: string): OutboxItem | undefined {
  if (!selectCanSend(state)) {
    return undefined;
  }
  return selectOutboxItems(state).find(
    item => item.sendState === 'pending' && getTargetKey(item.target) === targetKey,
  );
}

async function recordFailure(
  item: OutboxItem,
  errorCode: ApiErrorCode,
  {dispatch, getState, delay}: ListenerApi,
): Promise<void> {
  // An attempt that ends while disconnected does not count.
  if (!selectCanSend(getState())) {
    return;
  }
  dispatch(attemptFailed({clientId: item.clientId, errorCode}));
  const updatedItem = selectOutboxItem(getState(), item.clientId);
  if (updatedItem?.sendState === 'pending') {
    await delay(RETRY_DELAY_MS * updatedItem.failedAttemptCount);
  }
}

/** Sends pending items in order while connected, with one in flight per conversation. */
export function registerOutboxListeners(startListening: StartListening): void {
  const activeTargetKeys = new Set<string>();

  async function drainQueue(targetKey: string, listenerApi: ListenerApi): Promise<void> {
    if (activeTargetKeys.has(targetKey)) {
      return;
    }
    activeTargetKeys.add(targetKey);
    try {
      let item = selectNextItem(listenerApi.getState(), targetKey);
      let deferralCount = 0;
      while (item) {
        const errorCode = await runNextStep(item, listenerApi);
        if (!errorCode) {
          deferralCount = 0;
        } else if (isDeferralError(errorCode)) {
          deferralCount += 1;
          await listenerApi.delay(Math.min(RETRY_DELAY_MS * deferralCount, MAX_DEFERRAL_DELAY_MS));
        } else {
          await recordFailure(item, errorCode, listenerApi);
        }
        item = selectNextItem(listenerApi.getState(), targetKey);
      }
    } finally {
      activeTargetKeys.delete(targetKey);
    }
  }

  registerSavedFileCleanup(startListening);

  startListening({
    predicate: (_action, state, previousState) =>
      selectCanSend(state) &&
      (!selectCanSend(previousState) ||
        selectOutboxItems(state) !== selectOutboxItems(previousState)),
    effect: async (_action, listenerApi) => {
      const items = selectOutboxItems(listenerApi.getState());
      const targetKeys = new Set(items.map(item => getTargetKey(item.target)));
      await Promise.all([...targetKeys].map(targetKey => drainQueue(targetKey, listenerApi)));
    },
  });
}
