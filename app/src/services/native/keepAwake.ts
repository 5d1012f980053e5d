import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays on while any `tag` is enabled. */
export function setKeepAwake(tag: 'recording' | 'videoCall', isEnabled: boolean): void {
  const request = isEnabled ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag);
  // Both calls reject on Android once the activity is destroyed.
  request.catch(() => undefined);
}
