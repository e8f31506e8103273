import {randomUUID} from 'node:crypto';

import type {StackUrls} from '../runner/StackOptions';
import {AppClient} from './AppClient';
import {waitUntil} from './waitUntil';

export const MESSAGE_TEXT = 'Gate update';
export const OPERATOR_REQUEST_TEXT = '@billing which loads are ready to bill';

const CLIENT_COUNT = 6;
const CHANNEL_SIZE = 3;
const MAX_PENDING_PER_CLIENT = 20;
const THREAD_REPLY_INTERVAL = 10;
const OPERATOR_REQUEST_INTERVAL = 25;

/** Clients that share overlapping private channels and keep their outboxes filled. */
export class Workload {
  readonly clients: AppClient[];

  constructor(
    private readonly urls: StackUrls,
    private readonly signal: AbortSignal,
  ) {
    this.clients = Array.from({length: CLIENT_COUNT}, () => new AppClient(randomUUID(), urls.api));
  }

  get ackCount(): number {
    return this.clients.reduce((count, client) => count + client.ackedMessageIds.size, 0);
  }

  async createOrg(): Promise<void> {
    const users = this.clients.map(({userId}, index) => ({
      id: userId,
      email: `${userId}@carrier.example`,
      password: randomUUID(),
      displayName: `Dispatcher ${index + 1}`,
      role: 'dispatcher',
      active: true,
    }));
    await fetch(`${this.urls.platform}/dev/orgs/${randomUUID()}`, {
      method: 'PUT',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({name: 'Test Drayage', users}),
    });
    await Promise.all(this.clients.map((client, index) => client.signIn(users[index])));
  }

  async createChannels(): Promise<void> {
    for (const [index, creator] of this.clients.entries()) {
      const members = [...this.clients, ...this.clients].slice(index, index + CHANNEL_SIZE);
      const memberIds = members.map(member => member.userId);
      const channelId = await creator.createChannel(`lane-${index + 1}`, memberIds);
      await Promise.all(members.map(member => member.cacheChannel(channelId)));
      creator.openChannel(channelId);
    }
  }

  /** Resolves when no outbox has a pending message. */
  sendMessages(messageCount: number): Promise<void> {
    let remainingCount = messageCount;
    return waitUntil('the outboxes are empty', this.signal, () => {
      for (const client of this.clients) {
        while (remainingCount > 0 && client.pendingCount < MAX_PENDING_PER_CLIENT) {
          queueNextMessage(client);
          remainingCount -= 1;
        }
      }
      return this.clients.every(client => client.pendingCount === 0);
    });
  }

  close(): void {
    this.clients.forEach(client => client.close());
  }
}

function queueNextMessage(client: AppClient): void {
  const index = client.queuedMessages.length;
  const channelId = client.channelIds[index % client.channelIds.length];
  if (index % OPERATOR_REQUEST_INTERVAL === 0) {
    client.queueText(channelId, OPERATOR_REQUEST_TEXT);
  } else if (index % THREAD_REPLY_INTERVAL === 0) {
    const parent = client.readChannel(channelId).listedMessages.at(-1);
    client.queueText(channelId, `${MESSAGE_TEXT} ${index}`, parent?.id);
  } else {
    client.queueText(channelId, `${MESSAGE_TEXT} ${index}`);
  }
}
