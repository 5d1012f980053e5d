import { act } from '@testing-library/react-native';

import type { SocketClientFactory, SocketOptions } from '@/api/socketClient';
import type { ClientEvents, ErrorCode, ErrorResponse, ServerEvents } from '@/api/types';

type ScriptedEvent = {
  [Name in keyof ServerEvents]: [Name, ServerEvents[Name]];
}[keyof ServerEvents];

/** Replays scripted events to the app, and records the events that the app sends. */
export class FakeSocketServer {
  private options?: SocketOptions;
  private readonly subscriptions = new Set<{ name: string; listener: (payload: never) => void }>();
  private readonly receivedEvents: { name: string; payload: unknown }[] = [];
  private readonly errorsByEventName = new Map<keyof ClientEvents, ErrorResponse>();

  readonly createClient: SocketClientFactory = (options) => {
    this.options = options;
    return {
      connect: () => options.onConnectionChange(true),
      disconnect: () => undefined,
      subscribe: (name, listener) => {
        const subscription = { name, listener };
        this.subscriptions.add(subscription);
        return () => void this.subscriptions.delete(subscription);
      },
      send: (name, payload) => {
        this.receivedEvents.push({ name, payload });
        return Promise.resolve(this.errorsByEventName.get(name));
      },
    };
  };

  async replayEvents(...events: ScriptedEvent[]): Promise<void> {
    for (const [eventName, payload] of events) {
      await act(async () => {
        for (const { name, listener } of [...this.subscriptions]) {
          if (name === eventName) listener(payload as never);
        }
      });
    }
  }

  /** Acknowledges every later `eventName` with the error `code`. */
  failEvent(eventName: keyof ClientEvents, code: ErrorCode): void {
    this.errorsByEventName.set(eventName, { code, message: code });
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await act(async () => this.options?.onConnectionChange(isConnected));
  }

  listReceivedPayloads<Name extends keyof ClientEvents>(eventName: Name): ClientEvents[Name][] {
    return this.receivedEvents
      .filter(({ name }) => name === eventName)
      .map(({ payload }) => payload as ClientEvents[Name]);
  }
}
