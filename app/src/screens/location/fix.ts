import dayjs from 'dayjs';

import type { CaregiverPhone, CommandResponse, NearestGeofence } from '@/api/types';
import type { Circle, Coordinates } from '@/utils/geo';

const STALE_AFTER_MS = 30 * 60 * 1000;
/** The device dates a fix and the server dates a command, and their clocks differ. */
const CLOCK_SKEW_TOLERANCE_MS = 60 * 1000;
const MIN_AREA_RADIUS_M = 100;
const NEARBY_GEOFENCE_DISTANCE_M = 1000;

export interface Fix extends Coordinates {
  accuracyM: number | null;
  locatedAt: string;
}

export function getFix({ lat, lng, accuracyM, locatedAt }: CaregiverPhone): Fix | null {
  if (lat === null || lng === null || locatedAt === null) return null;
  return { lat, lng, accuracyM, locatedAt };
}

/** The area that a map shows around `fix`: its accuracy circle and a nearby geofence's centre. */
export function getSurroundingArea(fix: Fix, geofence: NearestGeofence | null): Circle {
  const isNearby = geofence !== null && geofence.distanceM <= NEARBY_GEOFENCE_DISTANCE_M;
  const radiusM = Math.max(
    MIN_AREA_RADIUS_M,
    fix.accuracyM ?? 0,
    isNearby ? geofence.distanceM : 0,
  );
  return { lat: fix.lat, lng: fix.lng, radiusM };
}

export function isFixStale(fix: Fix, now: number): boolean {
  return dayjs(now).diff(fix.locatedAt) > STALE_AFTER_MS;
}

/** What a completed `locate` command achieved. A later fix supersedes its failure. */
export function getLocateResult(
  command: CommandResponse,
  fix: Fix | null,
): 'updated' | 'noNewerFix' | 'failed' {
  const fixAgeAtRequestMs = fix ? dayjs(command.createdAt).diff(fix.locatedAt) : Infinity;
  if (fixAgeAtRequestMs < 0) return 'updated';
  if (command.status === 'failed') return 'failed';
  return fixAgeAtRequestMs <= CLOCK_SKEW_TOLERANCE_MS ? 'updated' : 'noNewerFix';
}
