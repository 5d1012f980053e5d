import { getCalendars, getLocales, useLocales, type Locale } from 'expo-localization';

import { Language } from '@/api/types';
import { usePreferencesStore, type Preferences } from '@/stores/preferences';

import { LANGUAGE_TAGS } from './i18n';

export function getLanguage(): Language {
  return resolveLanguage(usePreferencesStore.getState().language, getLocales());
}

export function useLanguage(): Language {
  const preference = usePreferencesStore((state) => state.language);
  return resolveLanguage(preference, useLocales());
}

/** The chosen language, or else the first supported one among the system's. */
function resolveLanguage(preference: Preferences['language'], systemLocales: Locale[]): Language {
  if (preference !== 'system') return preference;
  const languageCodes = systemLocales.map((locale) => locale.languageCode ?? '');
  return languageCodes.find((code): code is Language => code in Language) ?? Language.en;
}

/** The locale of dates and numbers: the system's variant of the app's language. */
export function getLocaleTag(): string {
  const language = getLanguage();
  const locale = getLocales().find(({ languageCode }) => languageCode === language);
  return locale?.languageTag ?? LANGUAGE_TAGS[language];
}

/** Undefined leaves the choice to the locale. */
export function uses24HourClock(): boolean | undefined {
  return getCalendars()[0].uses24hourClock ?? undefined;
}

/** The region in which the caregiver's own national phone numbers are read. */
export function getRegionCode(): string | null {
  return getLocales()[0].regionCode;
}
