import { getLocales } from 'expo-localization';

import { i18n } from '@/localization/i18n';
import { getLocaleTag } from '@/localization/locale';

const METERS_PER_UNIT = { m: 1, km: 1000, ft: 0.3048, yd: 0.9144, mi: 1609.344 };

/** From `shortUnitLimit` short units on, a distance is given in the long unit. */
const UNITS_BY_SYSTEM = {
  metric: { shortUnit: 'm', shortUnitLimit: 1000, longUnit: 'km' },
  us: { shortUnit: 'ft', shortUnitLimit: 1000, longUnit: 'mi' },
  uk: { shortUnit: 'yd', shortUnitLimit: 880, longUnit: 'mi' },
} as const;

/** "40 m", "1.2 km", "130 ft" or "0.3 mi": rounded, in the system's units. */
export function formatDistance(distanceM: number): string {
  const system = getLocales()[0].measurementSystem ?? 'metric';
  const { shortUnit, shortUnitLimit, longUnit } = UNITS_BY_SYSTEM[system];

  const shortValue = roundShortValue(distanceM / METERS_PER_UNIT[shortUnit]);
  if (shortValue < shortUnitLimit) {
    return i18n.t(`location.units.${shortUnit}`, { value: shortValue });
  }
  const longValue = distanceM / METERS_PER_UNIT[longUnit];
  const maximumFractionDigits = longValue < 10 ? 1 : 0;
  return i18n.t(`location.units.${longUnit}`, {
    value: longValue.toLocaleString(getLocaleTag(), { maximumFractionDigits }),
  });
}

function roundShortValue(value: number): number {
  const step = value < 100 ? 5 : 10;
  return Math.max(step, Math.round(value / step) * step);
}
