import { Dimensions } from 'react-native';

/** A browser has no system text size. The screenshots store a `fontScale`, then resize the page. */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(localStorage.getItem('fontScale') ?? 1);
  });
}
