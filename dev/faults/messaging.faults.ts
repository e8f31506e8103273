import {appendFileSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

import {PROJECT_DIRECTORY} from '../runner/paths';
import {createFaultStack} from './createFaultStack';
import type {StoredMessage} from './DatabaseReader';
import {REDIS_FREEZE, type Fault} from './faults';
import {runScenario} from './runScenario';
import {MESSAGE_TEXT, OPERATOR_REQUEST_TEXT, Workload} from './Workload';

const MESSAGE_COUNT = Number(process.env.OUTGATE_FAULT_MESSAGE_COUNT || 10_000);
const RUN_TIMEOUT_MS = 30 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 2 * 60_000;
const LOG_PATH = join(PROJECT_DIRECTORY, '.data/faults.log');
/** If each message waited for Redis's 2 s timeout, 6 sockets would get 30 acks in 8 s. */
const MAX_BLOCKED_ACK_COUNT = 30;

let workload: Workload;
let storedMessages: StoredMessage[];
let outageAckCounts: Map<Fault, number>;

/** Returns each channel of each client, as cached and as stored. */
function listChannelViews() {
  return workload.clients.flatMap(client =>
    client.channelIds.map(channelId => ({
      client,
      channelId,
      cache: client.readChannel(channelId),
      rows: storedMessages.filter(row => row.conversationId === channelId),
    })),
  );
}

beforeAll(async () => {
  mkdirSync(dirname(LOG_PATH), {recursive: true});
  writeFileSync(LOG_PATH, '');
  const stack = await createFaultStack(AbortSignal.timeout(RUN_TIMEOUT_MS), line =>
    appendFileSync(LOG_PATH, `${line}\n`),
  );
  workload = new Workload(stack.urls, stack.supervisor.signal);
  try {
    await stack.start();
    await workload.createOrg();
    await workload.createChannels();
    ({storedMessages, outageAckCounts} = await runScenario(stack, workload, MESSAGE_COUNT));
  } finally {
    workload.close();
    await stack.stop();
  }
}, RUN_TIMEOUT_MS + SHUTDOWN_TIMEOUT_MS);

test('no acked message is lost', () => {
  const storedIds = new Set(storedMessages.map(row => row.id));
  const ackedIds = workload.clients.flatMap(client => [...client.ackedMessageIds]);

  expect(ackedIds.filter(id => !storedIds.has(id))).toEqual([]);
});

test('each message is stored once, in the order in which its sender queued it', () => {
  for (const {client, channelId, rows} of listChannelViews()) {
    const queuedMessages = client.queuedMessages.filter(item => item.conversationId === channelId);
    const authoredRows = rows.filter(row => row.authorId === client.userId);

    expect(authoredRows.map(row => row.body)).toEqual(queuedMessages.map(item => item.body));
  }
});

test('each operator request has one reply', () => {
  const requests = storedMessages.filter(row => row.body === OPERATOR_REQUEST_TEXT);
  const replies = storedMessages.filter(row => row.authorKind === 'operator');

  expect(replies.map(row => row.parentId).sort()).toEqual(requests.map(row => row.id).sort());
});

test("every client is at the database's revision", () => {
  for (const {cache, rows} of listChannelViews()) {
    const revision = Math.max(...rows.map(row => row.revision));

    expect([cache.cursor, cache.summaryRevision]).toEqual([revision, revision]);
  }
});

test('every cached message equals its row', () => {
  for (const {cache, rows} of listChannelViews()) {
    const rowsById = Object.fromEntries(rows.map(row => [row.id, row]));
    const cachedMessages = Object.values(cache.messagesById);

    expect(cachedMessages).toMatchObject(cachedMessages.map(message => rowsById[message.id]));
  }
});

test("every client's list is complete from its first cached message on", () => {
  for (const {cache, rows} of listChannelViews()) {
    const expectedRows = rows.filter(row => !row.parentId && row.sequence >= cache.firstSequence);

    expect(cache.listedMessages.map(({id}) => id)).toEqual(expectedRows.map(({id}) => id));
  }
});

test('acks do not wait for a frozen Redis', () => {
  expect(outageAckCounts.get(REDIS_FREEZE)).toBeGreaterThan(MAX_BLOCKED_ACK_COUNT);
});

test('live events reach every client after the last fault', () => {
  expect(workload.clients.map(client => client.liveReplyCount)).not.toContain(0);
});

test('the logs hold no message text and no token', () => {
  // Every JSON Web Token starts with "eyJ".
  const secretPattern = new RegExp(`${MESSAGE_TEXT}|${OPERATOR_REQUEST_TEXT}|eyJ`);
  const lines = readFileSync(LOG_PATH, 'utf8').split('\n');

  expect(lines.filter(line => secretPattern.test(line))).toEqual([]);
});
