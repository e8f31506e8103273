import {randomUUID} from 'node:crypto';

import {expect, request, type APIRequestContext} from '@playwright/test';
import {io, type Socket} from 'socket.io-client';

import type {Conversation, ConversationCreateRequest, Message, Session} from '@core/api/generated';
import type {ClientEvents, ServerEvents} from '@core/realtime/events';

import {readStackUrls} from './stackUrls';

export interface Credentials {
  email: string;
  password: string;
}

async function requestToken({email, password}: Credentials): Promise<string> {
  const response = await fetch(`${readStackUrls().api}/auth/login`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({email, password}),
  });
  expect(response.status, `status of the sign-in with email=${email}`).toBe(200);
  const session: Session = await response.json();
  return session.token;
}

/** Calls the API and the socket as one user, without a page. */
export class UserClient {
  private readonly receivedEvents: {name: string; payload: unknown}[] = [];

  private constructor(
    /** Sends the user's token. Use it for uploads and for requests that are expected to fail. */
    readonly http: APIRequestContext,
    readonly socket: Socket,
  ) {
    socket.onAny((name, payload) => this.receivedEvents.push({name, payload}));
  }

  static async connect(credentials: Credentials): Promise<UserClient> {
    const baseURL = readStackUrls().api;
    const token = await requestToken(credentials);
    const client = new UserClient(
      await request.newContext({baseURL, extraHTTPHeaders: {Authorization: `Bearer ${token}`}}),
      io(baseURL, {auth: {token}, forceNew: true, transports: ['websocket']}),
    );
    await expect.poll(() => client.socket.connected).toBe(true);
    return client;
  }

  async close(): Promise<void> {
    this.socket.disconnect();
    await this.http.dispose();
  }

  /** Returns the response's JSON body, and throws on an error status. */
  async fetchJson<Body>(method: string, path: string, data?: object): Promise<Body> {
    const response = await this.http.fetch(path, {method, data, failOnStatusCode: true});
    return response.json();
  }

  createChannel(fields: Partial<ConversationCreateRequest> = {}): Promise<Conversation> {
    return this.fetchJson('POST', '/conversations', {kind: 'channel', name: 'dispatch', ...fields});
  }

  createDm(memberIds: string[]): Promise<Conversation> {
    return this.fetchJson('POST', '/conversations', {kind: 'dm', memberIds});
  }

  /** Sends a message, or a thread reply if `fields` has a `parentId`, and waits for its ack. */
  async sendMessage(
    conversationId: string,
    body: string,
    fields: Partial<ClientEvents['thread:reply']> = {},
  ): Promise<Message> {
    const payload = {clientId: randomUUID(), conversationId, body, ...fields};
    this.socket.emit(fields.parentId ? 'thread:reply' : 'message:send', payload);
    const ack = await this.waitForEvent(
      'message:ack',
      ({clientId}) => clientId === payload.clientId,
    );
    if ('error' in ack) {
      throw new Error(`The server refused the message: ${JSON.stringify(ack.error)}`);
    }
    return ack.message;
  }

  emitEvent<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): void {
    this.socket.emit(name, payload);
  }

  /** Returns the payloads of every `name` event since the client connected. */
  listEvents<Name extends keyof ServerEvents>(name: Name): ServerEvents[Name][] {
    return this.receivedEvents
      .filter(event => event.name === name)
      .map(event => event.payload as ServerEvents[Name]);
  }

  /** Returns the first matching payload, which may have arrived before this call. */
  async waitForEvent<Name extends keyof ServerEvents>(
    name: Name,
    isMatch: (payload: ServerEvents[Name]) => boolean = () => true,
  ): Promise<ServerEvents[Name]> {
    const listMatches = () => this.listEvents(name).filter(isMatch);
    await expect
      .poll(() => listMatches().length, {message: `matching ${name} events`, intervals: [10]})
      .toBeGreaterThan(0);
    return listMatches()[0];
  }
}
