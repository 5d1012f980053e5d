import { create } from 'zustand';

import type { Session } from '@/services/tokenStorage';

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function setSession(session: Session | null): void {
  useSessionStore.setState({ session });
}

export function useAccountId(): string | undefined {
  return useSessionStore((state) => state.session?.accountId);
}
