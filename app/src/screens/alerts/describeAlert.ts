import dayjs from 'dayjs';

import type { AlertResponse, CaregiverPhone } from '@/api/types';
import { i18n } from '@/localization/i18n';
import { formatDay, formatDuration, formatTime, formatTimeAgo } from '@/utils/formatTime';
import { joinDetails } from '@/utils/text';
import { toWallClock } from '@/utils/wallClock';

interface AlertDescription {
  title: string;
  detail: string;
}

/** `phone` supplies the current readings of an unresolved alert. */
export function describeAlert(
  alert: AlertResponse,
  phone: CaregiverPhone | undefined,
  now: number,
): AlertDescription {
  return alert.resolvedAt === null
    ? describeActiveAlert(alert, phone, now)
    : describeResolvedAlert(alert, now);
}

function describeActiveAlert(
  alert: AlertResponse,
  phone: CaregiverPhone | undefined,
  now: number,
): AlertDescription {
  const title = i18n.t(`alerts.active.${alert.kind}`, {
    name: alert.seniorName,
    percent: phone?.batteryPct ?? alert.batteryPct,
    count: Math.max(alert.noCallsDays ?? 0, dayjs(now).diff(alert.occurredAt, 'day')),
  });
  const timeAgo = formatTimeAgo(alert.occurredAt, now);
  switch (alert.kind) {
    case 'emergency':
    case 'geofenceExit':
    case 'offline':
      return { title, detail: i18n.t(`alerts.occurredAt.${alert.kind}`, { time: timeAgo }) };
    case 'lowBattery': {
      const chargingState = i18n.t(phone?.charging ? 'alerts.charging' : 'alerts.notCharging');
      return { title, detail: joinDetails(timeAgo, phone && chargingState) };
    }
    case 'noCalls':
      return { title, detail: i18n.t('alerts.noCallsHint') };
  }
}

function describeResolvedAlert(alert: AlertResponse, now: number): AlertDescription {
  const title = i18n.t(`alerts.resolved.${alert.kind}`, {
    name: alert.seniorName,
    percent: alert.batteryPct,
    count: alert.noCallsDays ?? 0,
  });
  // An emergency dial can be uploaded long after it was made.
  const clock = toWallClock(alert.kind === 'emergency' ? alert.occurredAt : alert.createdAt);
  const resolution = i18n.t(`alerts.resolution.${alert.kind}`, {
    time: formatTime(clock),
    duration: formatDuration(dayjs(alert.resolvedAt).diff(alert.occurredAt, 'second')),
  });
  return { title, detail: joinDetails(formatDay(clock, toWallClock(now)), resolution) };
}
