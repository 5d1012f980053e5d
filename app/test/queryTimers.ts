import { timeoutManager } from '@tanstack/react-query';

/**
 * Records the timeouts that TanStack Query starts. Returns the function that clears them.
 *
 * The persister's throttle cannot be cancelled. After a test it would write that test's cache
 * during the next one, or keep the Jest worker from exiting.
 */
export function trackQueryTimeouts(): () => void {
  const timeoutIds: ReturnType<typeof setTimeout>[] = [];
  timeoutManager.setTimeoutProvider<ReturnType<typeof setTimeout>>({
    setTimeout(callback, delayMs) {
      const timeoutId = setTimeout(callback, delayMs);
      timeoutIds.push(timeoutId);
      return timeoutId;
    },
    clearTimeout: (timeoutId) => clearTimeout(timeoutId),
    setInterval: (callback, delayMs) => setInterval(callback, delayMs),
    clearInterval: (intervalId) => clearInterval(intervalId),
  });
  return () => timeoutIds.splice(0).forEach((timeoutId) => clearTimeout(timeoutId));
}
