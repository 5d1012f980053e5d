import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  isApiReachable: true,
  isSocketConnected: false,
}));

export function useIsOffline(): boolean {
  return useConnectionStore((state) => !state.isApiReachable);
}

/** Whether what the app shows is being kept current. */
export function useIsLive(): boolean {
  return useConnectionStore((state) => state.isApiReachable && state.isSocketConnected);
}
