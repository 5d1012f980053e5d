import { Appearance } from 'react-native';

import { nativeAppearance } from './nativeAppearance';

test.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('theme=%s sets the color scheme to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  nativeAppearance.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
