import type { Preferences } from '@/stores/preferences';

export interface Appearance {
  /** Applies `theme` to what the system draws, such as pickers and alerts. */
  applyTheme(theme: Preferences['theme']): void;
}
