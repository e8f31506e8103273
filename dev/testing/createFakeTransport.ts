import type {ErrorCode} from '@core/api/generated';
import {createEmitter} from '@core/device/createEmitter';
import type {RealtimeClient, RealtimeOptions} from '@core/realtime/createRealtimeClient';
import type {ClientEvents, ServerEvents} from '@core/realtime/events';
import type {Transport} from '@store/createStore';

export interface RecordedRequest {
  /** The method and path, such as `GET /users`. */
  route: string;
  params: Record<string, string>;
  authorization: string | null;
  body: unknown;
}

interface RecordedEvent {
  name: string;
  payload: unknown;
}

/** Returns a JSON body or a Response, or a promise of either. */
type RequestHandler = (request: RecordedRequest) => unknown;

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return Response.json({error: {code, message: code}}, {status});
}

/** A route without a handler fails as an unreachable server does. */
function createFakeHttpServer() {
  const handlers = new Map<string, RequestHandler>();
  const requests: RecordedRequest[] = [];

  async function handleRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const recordedRequest: RecordedRequest = {
      route: `${request.method} ${url.pathname}`,
      params: Object.fromEntries(url.searchParams),
      authorization: request.headers.get('Authorization'),
      body: request.body ? await request.json() : undefined,
    };
    requests.push(recordedRequest);

    const handler = handlers.get(recordedRequest.route);
    if (!handler) {
      throw new TypeError(`route=${recordedRequest.route} has no handler`);
    }
    const result = await Promise.race([handler(recordedRequest), rejectOnAbort(request.signal)]);
    return result instanceof Response ? result : Response.json(result ?? null);
  }

  return {
    fetchFn: ((input, init) => handleRequest(new Request(input, init))) as typeof fetch,
    setHandler: (route: string, handler: RequestHandler) => handlers.set(route, handler),
    listRequests: (route: string) => requests.filter(request => request.route === route),
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

function createFakeSocketServer() {
  const serverEvents = createEmitter<RecordedEvent>();
  const clientEvents: RecordedEvent[] = [];
  let clientOptions: RealtimeOptions | undefined;
  let isReachable = true;
  let isClientOpen = false;
  let isConnected = false;

  function updateConnection() {
    if (isConnected !== (isReachable && isClientOpen)) {
      isConnected = !isConnected;
      clientOptions?.onConnectionChange(isConnected);
    }
  }

  const client: RealtimeClient = {
    connect() {
      isClientOpen = true;
      updateConnection();
    },
    disconnect() {
      isClientOpen = false;
      updateConnection();
    },
    emitEvent(name, payload) {
      if (isConnected) {
        clientEvents.push({name, payload});
      }
      return isConnected;
    },
    subscribe: (name, listener) =>
      serverEvents.subscribe(event => {
        if (event.name === name) {
          listener(event.payload as ServerEvents[typeof name]);
        }
      }),
  };

  return {
    createRealtimeClient(options: RealtimeOptions) {
      clientOptions = options;
      return client;
    },
    setSocketReachable(value: boolean) {
      isReachable = value;
      updateConnection();
    },
    emitServerEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]) {
      clientOptions?.onEvent(name, payload);
      serverEvents.emit({name, payload});
    },
    listClientEvents<Name extends keyof ClientEvents>(name: Name) {
      const events = clientEvents.filter(event => event.name === name);
      return events.map(event => event.payload as ClientEvents[Name]);
    },
  };
}

/** Replaces the network in Jest. The store's HTTP client and listeners run unchanged. */
export function createFakeTransport() {
  return {...createFakeHttpServer(), ...createFakeSocketServer()} satisfies Transport;
}

export type FakeTransport = ReturnType<typeof createFakeTransport>;
