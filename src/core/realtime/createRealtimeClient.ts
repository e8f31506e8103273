import {io} from 'socket.io-client';

import type {ServerAccess} from '../api/createHttpClient';
import type {Unsubscribe} from '../device/createEmitter';
import type {ClientEvents, ServerEvents} from './events';

const REFUSED_RECONNECT_DELAY_MS = 2_000;

export interface RealtimeClient {
  /** Connects now, and reconnects after every drop until `disconnect` is called. */
  connect(): void;
  disconnect(): void;
  /** Returns false, and sends nothing later, when the socket is not connected. */
  emitEvent<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): boolean;
  subscribe<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): Unsubscribe;
}

export interface RealtimeOptions extends ServerAccess {
  onConnectionChange(isConnected: boolean): void;
  onEvent<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void;
}

export function createRealtimeClient(options: RealtimeOptions): RealtimeClient {
  const socket = io(options.serverUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    auth: sendAuth => sendAuth({token: options.getToken()}),
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after the server refuses or closes the connection.
  function scheduleReconnect(delayMs: number) {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), delayMs);
  }

  function closeSocket() {
    clearTimeout(reconnectTimer);
    socket.disconnect();
  }

  socket.onAny(options.onEvent);
  socket.on('connect', () => options.onConnectionChange(true));
  socket.on('disconnect', reason => {
    options.onConnectionChange(false);
    if (reason === 'io server disconnect') {
      scheduleReconnect(0);
    }
  });
  socket.on('connect_error', error => {
    options.onConnectionChange(false);
    if (error.message === 'invalid_token') {
      options.onUnauthorized();
    } else if (!socket.active) {
      scheduleReconnect(REFUSED_RECONNECT_DELAY_MS);
    }
  });

  return {
    connect() {
      if (!socket.connected) {
        // Closing first cancels a pending backoff delay.
        closeSocket();
        socket.connect();
      }
    },
    disconnect: closeSocket,
    emitEvent(name, payload) {
      socket.emit(name, payload);
      // Socket.IO would send a buffered event on the next connection, which may be another user's.
      const wasBuffered = socket.sendBuffer.length > 0;
      socket.sendBuffer = [];
      return !wasBuffered;
    },
    subscribe(name, listener) {
      const eventName: string = name;
      socket.on(eventName, listener);
      return () => socket.off(eventName, listener);
    },
  };
}
