import type { Appearance } from '@/services/appearance';

export const browserAppearance: Appearance = {
  applyTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
};
