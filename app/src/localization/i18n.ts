import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/api/types';

import * as en from './resources/en';
import * as pt from './resources/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The Portuguese text is European; plain `pt` would select Brazilian plural rules. */
export const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', pt: 'pt-PT' };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { [LANGUAGE_TAGS.en]: { translation: en }, [LANGUAGE_TAGS.pt]: { translation: pt } },
  lng: LANGUAGE_TAGS.en,
  fallbackLng: LANGUAGE_TAGS.en,
  initAsync: false,
  // React Native renders every value as text.
  interpolation: { escapeValue: false },
});
