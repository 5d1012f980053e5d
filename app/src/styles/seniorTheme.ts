// The look of the managed phone's screen. It follows that phone's settings, not the app's theme.
import { createContext, use } from 'react';

import type { SettingsResponse } from '@/api/types';

export type DisplaySettings = Pick<
  SettingsResponse,
  'darkMode' | 'largeText' | 'highContrast' | 'tremorMode'
>;

export const HANDSET_SIZE = { width: 340, height: 680 };

const LIGHT_COLORS = {
  background: '#FFFFFF',
  text: '#1E232C',
  textMuted: '#5B6570',
  neutral: '#E6F2F2',
  onNeutral: '#145958',
  positive: '#1B7473',
  onPositive: '#FFFFFF',
  danger: '#C62828',
  onDanger: '#FFFFFF',
  note: '#FFF4C7',
  onNote: '#3F3410',
};

type SeniorColors = typeof LIGHT_COLORS;
export type SeniorColorName = keyof SeniorColors;

const DARK_COLORS: SeniorColors = {
  ...LIGHT_COLORS,
  background: '#0E1718',
  text: '#EEF4F4',
  textMuted: '#9FB0B1',
  neutral: '#223536',
  onNeutral: '#BDF0EF',
  note: '#3F3410',
  onNote: '#FFF4C7',
};

const LIGHT_HIGH_CONTRAST_COLORS: SeniorColors = {
  ...LIGHT_COLORS,
  text: '#000000',
  textMuted: '#000000',
  neutral: '#FFFFFF',
  onNeutral: '#000000',
  positive: '#004D40',
  danger: '#A30000',
  note: '#FFE600',
  onNote: '#000000',
};

const DARK_HIGH_CONTRAST_COLORS: SeniorColors = {
  ...LIGHT_HIGH_CONTRAST_COLORS,
  background: '#000000',
  text: '#FFFFFF',
  textMuted: '#FFFFFF',
  neutral: '#000000',
  onNeutral: '#FFFFFF',
};

export const DEFAULT_DISPLAY_SETTINGS: DisplaySettings = {
  darkMode: false,
  largeText: false,
  highContrast: false,
  tremorMode: false,
};

export const DisplaySettingsContext = createContext(DEFAULT_DISPLAY_SETTINGS);

export function useSeniorTheme() {
  const settings = use(DisplaySettingsContext);
  const colors = selectColors(settings);
  return {
    colors,
    textScale: settings.largeText ? 1.3 : 1,
    /** The distance between two touch targets. */
    targetGap: settings.tremorMode ? 22 : 10,
    outline: { borderWidth: settings.highContrast ? 2 : 0, borderColor: colors.text },
  };
}

function selectColors({ darkMode, highContrast }: DisplaySettings): SeniorColors {
  if (highContrast) return darkMode ? DARK_HIGH_CONTRAST_COLORS : LIGHT_HIGH_CONTRAST_COLORS;
  return darkMode ? DARK_COLORS : LIGHT_COLORS;
}
