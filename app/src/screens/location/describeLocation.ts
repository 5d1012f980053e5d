import type { NearestGeofence } from '@/api/types';

export function describeNearestGeofence(geofence: NearestGeofence): string {
  return geofence.name;
}
