import { Appearance as SystemAppearance } from 'react-native';

import type { Appearance } from '../appearance';

export const nativeAppearance: Appearance = {
  applyTheme: (theme) =>
    SystemAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
