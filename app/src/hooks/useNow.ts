import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time in milliseconds, and re-renders every `intervalMs`. */
export function useNow(intervalMs = 10_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = () => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    // Timers do not run in the background.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
