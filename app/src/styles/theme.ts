import { useColorScheme, type StyleSheet } from 'react-native';

import { usePreferencesStore } from '@/stores/preferences';

import { darkColors, lightColors, type Colors } from './colors';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: lightColors };
const DARK_THEME: Theme = { scheme: 'dark', colors: darkColors };

export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.theme);
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds the styles once per theme, and returns a hook that selects the current theme's. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = { light: buildStyles(lightColors), dark: buildStyles(darkColors) };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
