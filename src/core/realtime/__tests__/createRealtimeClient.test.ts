import {randomUUID} from 'node:crypto';

import {waitFor} from '@testing-library/react-native';

import {startEchoServer, type EchoServer} from '@dev/echo_server/startEchoServer';

import {createRealtimeClient, type RealtimeClient} from '../createRealtimeClient';

const getToken = jest.fn();
const onConnectionChange = jest.fn();
const onEvent = jest.fn();
const onUnauthorized = jest.fn();

let server: EchoServer;
let client: RealtimeClient;

function waitUntil(assertCondition: () => void) {
  return waitFor(assertCondition, {timeout: 30_000, interval: 10});
}

function buildSendRequest(body: string) {
  return {clientId: randomUUID(), conversationId: randomUUID(), body};
}

function listPayloads(eventName: string) {
  return onEvent.mock.calls.filter(([name]) => name === eventName).map(([, payload]) => payload);
}

function listAckedBodies() {
  return listPayloads('message:ack').map(ack => ack.message.body);
}

async function connectClient() {
  client.connect();
  await waitUntil(() => expect(onConnectionChange).toHaveBeenLastCalledWith(true));
}

async function sendMessage(body: string) {
  client.emitEvent('message:send', buildSendRequest(body));
  await waitUntil(() => expect(listAckedBodies()).toContain(body));
  return listPayloads('message:ack').at(-1).message;
}

beforeAll(async () => {
  jest.useRealTimers();
  server = await startEchoServer();
});

afterAll(() => server.stop());

beforeEach(() => {
  jest.clearAllMocks();
  getToken.mockReturnValue('maria');
  client = createRealtimeClient({
    serverUrl: server.url,
    getToken,
    onConnectionChange,
    onEvent,
    onUnauthorized,
  });
});

afterEach(() => client.disconnect());

describe('events', () => {
  test('receives the ack of a sent message', async () => {
    await connectClient();
    const request = buildSendRequest('At the gate');

    const wasSent = client.emitEvent('message:send', request);

    expect(wasSent).toBe(true);
    await waitUntil(() =>
      expect(listPayloads('message:ack')).toMatchObject([
        {clientId: request.clientId, message: {body: 'At the gate'}},
      ]),
    );
  });

  test("receives an operator's reply in the thread of the mention", async () => {
    await connectClient();

    const message = await sendMessage('@billing send invoice');

    await waitUntil(() =>
      expect(listPayloads('operator:reply')).toMatchObject([
        {authorKind: 'operator', parentId: message.id},
      ]),
    );
  });

  test('calls a subscriber only until it unsubscribes', async () => {
    const listener = jest.fn();
    const unsubscribe = client.subscribe('message:ack', listener);
    await connectClient();
    await sendMessage('First');

    unsubscribe();
    await sendMessage('Second');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not buffer an event while disconnected', async () => {
    const wasSent = client.emitEvent('message:send', buildSendRequest('Disconnected'));

    await connectClient();
    await sendMessage('Connected');

    expect(wasSent).toBe(false);
    expect(listAckedBodies()).toEqual(['Connected']);
  });
});

describe('connection', () => {
  test('reports a refused token', async () => {
    getToken.mockReturnValue('invalid_token');

    client.connect();

    await waitUntil(() => expect(onUnauthorized).toHaveBeenCalledTimes(1));
  });

  test('retries when the server refuses for another reason than the token', async () => {
    getToken.mockReturnValueOnce('service_unavailable');

    await connectClient();

    expect(onConnectionChange.mock.calls.flat()).toEqual([false, true]);
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test('reconnects after the server disconnects it', async () => {
    await connectClient();

    await server.disconnectSockets();

    await waitUntil(() =>
      expect(onConnectionChange.mock.calls.flat()).toEqual([true, false, true]),
    );
  });

  test('reports a token that was revoked while connected', async () => {
    await connectClient();
    getToken.mockReturnValue('invalid_token');

    await server.disconnectSockets();

    await waitUntil(() => expect(onUnauthorized).toHaveBeenCalledTimes(1));
  });

  test('authenticates each connection with the current token', async () => {
    await connectClient();
    client.disconnect();
    getToken.mockReturnValue('luis');

    await connectClient();

    expect(await sendMessage('On site')).toMatchObject({authorId: 'luis'});
  });

  test('opens one connection when connect is called twice', async () => {
    client.connect();

    await connectClient();
    await sendMessage('On site');

    expect(onConnectionChange.mock.calls.flat()).toEqual([true]);
  });
});
