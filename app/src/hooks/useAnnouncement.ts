import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes, unless its screen is hidden. */
export function useAnnouncement(message: string | undefined): void {
  // Undefined for a toast, which belongs to no screen.
  const navigation = use(NavigationContext);
  const isScreenVisible = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (message && isScreenVisible()) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Like `useAnnouncement`, but silent about the `message` that the component mounts with. */
export function useChangeAnnouncement(message: string | undefined): void {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : undefined);
}
