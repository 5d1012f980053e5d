import type { CaregiverPhone, NearestGeofence } from '@/api/types';
import { i18n } from '@/localization/i18n';
import { formatDistance } from '@/utils/formatDistance';
import { formatDayAndTime, formatTimeAgo } from '@/utils/formatTime';
import { foldText, joinDetails } from '@/utils/text';
import { toWallClock } from '@/utils/wallClock';

import { getFix, isFixStale, type Fix } from './fix';

/** In every language, since the caregivers of one phone need not share one. */
const HOME_NAMES = ['home', 'casa'];

export function isHomeName(geofenceName: string): boolean {
  return HOME_NAMES.includes(foldText(geofenceName));
}

/** "At home", "At Day centre" or "500 m from home". */
export function describeNearestGeofence(geofence: NearestGeofence): string {
  const position = describePosition(geofence);
  return position.charAt(0).toUpperCase() + position.slice(1);
}

/** Null for a stale fix: "At home" without its age would be false reassurance. */
export function describeCurrentPosition(phone: CaregiverPhone, now: number): string | null {
  const fix = getFix(phone);
  if (!fix || !phone.nearestGeofence || isFixStale(fix, now)) return null;
  return describeNearestGeofence(phone.nearestGeofence);
}

/** "Rose is at home", or "Rose was at home" when the fix is stale. */
export function describeSeniorLocation(phone: CaregiverPhone, isStale: boolean): string {
  const { seniorName: name, nearestGeofence } = phone;
  const position = nearestGeofence
    ? describePosition(nearestGeofence)
    : i18n.t('location.position.here');
  return i18n.t(isStale ? 'location.headlineStale' : 'location.headline', { name, position });
}

/** "2 min ago · within 40 m". */
export function describeFix(fix: Fix, now: number): string {
  return joinDetails(formatTimeAgo(fix.locatedAt, now), describeAccuracy(fix));
}

export function describeAccuracy({ accuracyM }: Fix): string | null {
  return accuracyM ? i18n.t('location.accuracy', { distance: formatDistance(accuracyM) }) : null;
}

/** The time of the fix on the managed phone's clock. */
export function formatFixTime(fix: Fix, utcOffsetMin: number, now: number): string {
  return formatDayAndTime(toWallClock(fix.locatedAt, utcOffsetMin), toWallClock(now, utcOffsetMin));
}

/** Any name other than home's is the user's text, and appears as typed. */
function describePosition({ name, inside, distanceM }: NearestGeofence): string {
  const distance = formatDistance(distanceM);
  if (isHomeName(name)) {
    return i18n.t(`location.position.${inside ? 'insideHome' : 'outsideHome'}`, { distance });
  }
  return i18n.t(`location.position.${inside ? 'inside' : 'outside'}`, { name, distance });
}
