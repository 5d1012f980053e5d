import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { SocketClient } from '@/api/socketClient';
import type { CommandKind } from '@/api/types';
import { getSession } from '@/stores/session';

import { queryKeys, type PhoneResource } from './keys';
import { refetchPhoneResources, removePhoneFromCache, storeTelemetry } from './phoneCache';

const RESOURCES_BY_COMMAND: Record<CommandKind, PhoneResource[]> = {
  syncContacts: ['contacts', 'listedNumbers', 'calls', 'summary', 'auditEvents'],
  syncReminders: ['reminders', 'summary', 'auditEvents'],
  syncSettings: ['settings', 'emergency', 'summary', 'auditEvents'],
  locate: ['commands', 'auditEvents'],
  playSound: ['commands', 'auditEvents'],
};

/** Keeps the cache current from socket events. Returns the function that unsubscribes. */
export function subscribeCacheToEvents(socket: SocketClient, queryClient: QueryClient): () => void {
  const refetchQuery = (queryKey: QueryKey) => void queryClient.invalidateQueries({ queryKey });
  const refetchResources = (phoneId: string, resources: PhoneResource[]) =>
    void refetchPhoneResources(queryClient, phoneId, resources);

  const subscriptions = [
    socket.subscribe('telemetry', (event) => storeTelemetry(queryClient, event)),

    socket.subscribe('command', ({ phoneId, kind, status }) => {
      // A delivered sync is still pending, so nothing that the app shows has changed.
      if (status === 'delivered' && kind.startsWith('sync')) return;
      refetchResources(phoneId, RESOURCES_BY_COMMAND[kind]);
      if (kind === 'syncSettings' && status === 'queued') refetchQuery(queryKeys.phones);
    }),

    socket.subscribe('call', ({ phoneId }) => {
      refetchResources(phoneId, ['calls', 'activity', 'summary']);
      refetchQuery(queryKeys.phones);
    }),

    socket.subscribe('alert', () => {
      refetchQuery(queryKeys.alerts);
      refetchQuery(queryKeys.phones);
    }),

    socket.subscribe('change', ({ phoneId, resource }) => {
      if (resource !== 'phone') refetchResources(phoneId, [resource, 'summary', 'auditEvents']);
      refetchQuery(queryKeys.phones);
    }),

    socket.subscribe('membership', ({ phoneId, accountId, status }) => {
      if (status === 'removed' && accountId === getSession()?.accountId) {
        removePhoneFromCache(queryClient, phoneId);
      }
      refetchResources(phoneId, ['members', 'summary', 'auditEvents']);
      refetchQuery(queryKeys.phones);
      refetchQuery(queryKeys.invites);
      refetchQuery(queryKeys.alerts);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
