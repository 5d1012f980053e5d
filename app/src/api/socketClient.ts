import { io, type Socket } from 'socket.io-client';

import { ErrorCode, type ClientEvents, type ErrorResponse, type ServerEvents } from './types';

const ACK_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 15_000;
const REFUSED_RETRY_DELAY_MS = 2_000;

export interface SocketOptions {
  url: string;
  getToken: () => string | undefined;
  onConnectionChange: (isConnected: boolean) => void;
  onUnauthenticated: () => void;
}

export interface SocketClient {
  connect(): void;
  disconnect(): void;
  /** Returns a function that removes `listener`. */
  subscribe<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): () => void;
  /** Resolves with the server's error, if any. Rejects when no acknowledgement arrives. */
  send<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<ErrorResponse | undefined>;
}

export type SocketClientFactory = (options: SocketOptions) => SocketClient;

export const createSocketClient: SocketClientFactory = (options) => {
  const socket: Socket = io(options.url, {
    auth: (setAuth) => setAuth({ token: options.getToken() }),
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    autoConnect: false,
    forceNew: true,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries network failures with backoff, but not a refusal or a close by the server.
  function retryIfInactive() {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS * (1 + Math.random()));
    }
  }

  socket.on('connect', () => options.onConnectionChange(true));
  socket.on('disconnect', (reason) => {
    options.onConnectionChange(false);
    if (reason === 'io server disconnect') retryIfInactive();
  });
  socket.on('connect_error', (error) => {
    if (error.message === ErrorCode.unauthenticated) options.onUnauthenticated();
    else retryIfInactive();
  });

  return {
    connect() {
      socket.connect();
    },
    disconnect() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
    subscribe(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
    async send(name, payload) {
      const connectionId = socket.id;
      try {
        const acknowledgement = socket.timeout(ACK_TIMEOUT_MS).emitWithAck<string>(name, payload);
        return (await acknowledgement) as ErrorResponse | undefined;
      } catch (error) {
        // After a network change, the ping timeout finds a dead connection too late to save a call.
        if (socket.connected && socket.id === connectionId) socket.disconnect().connect();
        throw error;
      }
    },
  };
};
