import type { CaregiverPhone, TimeZoneOption } from '@/api/types';
import { foldText, joinDetails, matchesQuery } from '@/utils/text';

type PhoneZone = Pick<CaregiverPhone, 'timeZone' | 'regionCode'>;

export function isCurrentOption(option: TimeZoneOption, phone: PhoneZone): boolean {
  return option.timeZone === phone.timeZone && option.regionCode === phone.regionCode;
}

/** Returns the matches of `searchText`: the phone's zone first, then the rest of its region. */
export function searchTimeZones(
  options: TimeZoneOption[],
  searchText: string,
  phone: PhoneZone,
): TimeZoneOption[] {
  const matches = options.filter(({ city, country, timeZone }) =>
    matchesQuery(foldText(`${city} ${country} ${timeZone}`), searchText),
  );
  const regionMatches = matches.filter(({ regionCode }) => regionCode === phone.regionCode);
  return [
    ...regionMatches.filter((option) => isCurrentOption(option, phone)),
    ...regionMatches.filter((option) => !isCurrentOption(option, phone)),
    ...matches.filter(({ regionCode }) => regionCode !== phone.regionCode),
  ];
}

/** "New York · United States". Without a matching option, the city comes from the IANA name. */
export function describeTimeZone(phone: PhoneZone, options: TimeZoneOption[] = []): string {
  const city = options.find(({ timeZone }) => timeZone === phone.timeZone)?.city;
  const country = options.find(({ regionCode }) => regionCode === phone.regionCode)?.country;
  return joinDetails(city ?? phone.timeZone.split('/').pop()?.replaceAll('_', ' '), country);
}
