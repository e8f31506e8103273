import {setTimeout as delay} from 'node:timers/promises';

import {PERIODIC_SYNC_INTERVAL_MS} from '@store/subscribeToDeviceEvents';

import type {FaultStack} from './createFaultStack';
import {FAULTS, type Fault} from './faults';
import {waitUntil} from './waitUntil';
import {OPERATOR_REQUEST_TEXT, type Workload} from './Workload';

const OUTAGE_DURATION_MS = 8_000;
const SYNC_MARGIN_MS = 10_000;

/** Returns the number of acks that arrived during the outage. */
async function runOutage(stack: FaultStack, workload: Workload, fault: Fault): Promise<number> {
  const initialAckCount = workload.ackCount;
  await waitUntil(
    'acks arrive',
    stack.supervisor.signal,
    () => workload.ackCount > initialAckCount,
  );

  const endOutage = await fault.inject(stack);
  const ackCountAtFault = workload.ackCount;
  await delay(OUTAGE_DURATION_MS);
  const outageAckCount = workload.ackCount - ackCountAtFault;
  endOutage();
  await stack.waitUntilHealthy();
  return outageAckCount;
}

function waitForJobs({database, supervisor}: FaultStack): Promise<void> {
  return waitUntil('every job has run', supervisor.signal, async () => !(await database.hasJobs()));
}

/** Sends an equal share of `messageCount` through each fault, then lets the clients sync. */
export async function runScenario(stack: FaultStack, workload: Workload, messageCount: number) {
  const outageAckCounts = new Map<Fault, number>();
  const shareCount = Math.ceil(messageCount / FAULTS.length);
  for (const fault of FAULTS) {
    const startTime = Date.now();
    const [outageAckCount] = await Promise.all([
      runOutage(stack, workload, fault),
      workload.sendMessages(shareCount),
    ]);
    await waitForJobs(stack);
    outageAckCounts.set(fault, outageAckCount);
    const seconds = Math.round((Date.now() - startTime) / 1000);
    process.stdout.write(
      `${fault.name}: ${shareCount} messages and their jobs in ${seconds} s, ` +
        `${outageAckCount} acks during the outage\n`,
    );
  }

  // A reply travels from the worker through Redis, so its live event proves the whole path.
  for (const client of workload.clients) {
    await waitUntil('the client connects', stack.supervisor.signal, () => client.isConnected);
    client.liveReplyCount = 0;
    client.queueText(client.channelIds[0], OPERATOR_REQUEST_TEXT);
  }
  // Only the app's own periodic sync may repair the caches.
  await delay(PERIODIC_SYNC_INTERVAL_MS + SYNC_MARGIN_MS);
  return {outageAckCounts, storedMessages: await stack.database.listMessages()};
}
