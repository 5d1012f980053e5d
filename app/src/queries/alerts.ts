import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  acknowledgeAlert,
  listAlerts,
  markAlertRead,
  markAllAlertsRead,
  resolveAlert,
} from '@/api/generated/alerts';
import { AlertKind, type AlertResponse, type CaregiverPhone } from '@/api/types';
import { useAccountId } from '@/stores/session';

import { queryKeys } from './keys';
import { usePagedQuery } from './pagination';
import { isCaregiverPhone } from './phoneCache';
import { usePhones } from './phones';

// The server declares the kinds from the most severe to the least.
export const ALERT_KINDS_BY_SEVERITY = Object.values(AlertKind);

/** Reads every page: the server sorts by time, so an emergency may be on the last one. */
async function fetchActiveAlerts(): Promise<AlertResponse[]> {
  const alerts: AlertResponse[] = [];
  let cursor: string | null = null;
  do {
    const page = await listAlerts({ resolved: false, cursor });
    alerts.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return ALERT_KINDS_BY_SEVERITY.flatMap((kind) => alerts.filter((alert) => alert.kind === kind));
}

/** All unresolved alerts of the account's phones: most severe first, then newest first. */
export function useActiveAlerts() {
  return useQuery({ queryKey: [...queryKeys.alerts, 'active'], queryFn: fetchActiveAlerts });
}

/** An emergency that a phone reports counts as unacknowledged until its alert has loaded. */
export function usePhonesWithUnacknowledgedEmergency(): CaregiverPhone[] {
  const phones = usePhones().data?.filter(isCaregiverPhone) ?? [];
  const emergencies = useActiveAlerts().data?.filter(({ kind }) => kind === 'emergency') ?? [];
  return phones.filter((phone) => {
    const alerts = emergencies.filter(({ phoneId }) => phoneId === phone.id);
    if (alerts.length === 0) return phone.activeAlertKinds.includes('emergency');
    return alerts.some(({ acknowledgedAt }) => acknowledgedAt === null);
  });
}

export function useResolvedAlerts() {
  return usePagedQuery([...queryKeys.alerts, 'resolved'], (cursor) =>
    listAlerts({ resolved: true, cursor }),
  );
}

export function isAlertUnread(alert: AlertResponse, accountId: string | undefined): boolean {
  return accountId !== undefined && !alert.readBy.includes(accountId);
}

export function useUnreadAlerts(): AlertResponse[] {
  const accountId = useAccountId();
  const activeAlerts = useActiveAlerts().data ?? [];
  const resolvedAlerts = useResolvedAlerts().data ?? [];
  return [...activeAlerts, ...resolvedAlerts].filter((alert) => isAlertUnread(alert, accountId));
}

/** Counts the unread alerts, and each emergency until it is resolved, read or not. */
export function useAlertBadgeCount(): number {
  const phones = usePhones().data?.filter(isCaregiverPhone) ?? [];
  const activeAlerts = useActiveAlerts().data;
  const unreadAlerts = useUnreadAlerts();
  if (!activeAlerts) return phones.reduce((count, phone) => count + phone.activeAlertCount, 0);

  const emergencies = activeAlerts.filter((alert) => alert.kind === 'emergency');
  return new Set([...unreadAlerts, ...emergencies].map((alert) => alert.id)).size;
}

function useAlertMutation<Variables = void>(
  sendChange: (variables: Variables) => Promise<unknown>,
  { hasInlineErrors = false } = {},
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendChange(variables),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.alerts }),
        queryClient.invalidateQueries({ queryKey: queryKeys.phones }),
      ]),
    meta: { hasInlineErrors },
  });
}

/** A failure shows no toast: the alert keeps its unread mark. */
export function useMarkAlertRead() {
  return useAlertMutation<string>(markAlertRead, { hasInlineErrors: true });
}

export function useMarkAllAlertsRead() {
  return useAlertMutation(() => markAllAlertsRead());
}

export function useAcknowledgeAlert() {
  return useAlertMutation<string>(acknowledgeAlert);
}

export function useResolveAlert() {
  return useAlertMutation<string>(resolveAlert);
}
