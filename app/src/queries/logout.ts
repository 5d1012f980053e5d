import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { logOut, logOutEverywhere } from '@/api/generated/auth';
import { useServices } from '@/services';
import type { TokenStorage } from '@/services/tokenStorage';
import { getSession, setSession } from '@/stores/session';

import { useRetriedTask } from './retriedTask';

const RETRY_INTERVAL_MS = 5_000;

/** Ends the session on this device at once. `useTokenRevocation` then ends it on the server. */
export function useLogOut() {
  const { tokenStorage } = useServices();
  return useMutation({
    // A token that cannot be stored gets one immediate attempt.
    mutationFn: () => queueSessionRevocation(tokenStorage).catch(() => logOut()),
    onSettled: () => setSession(null),
    meta: { hasInlineErrors: true },
  });
}

/** A failure keeps the session, since the account's other devices are still signed in. */
export function useLogOutEverywhere() {
  return useMutation({ mutationFn: () => logOutEverywhere(), onSuccess: () => setSession(null) });
}

/**
 * Revokes the tokens that `useLogOut` queued; until then, their sessions still receive pushes.
 * It runs once per query client: at launch, and after each sign-in and sign-out.
 */
export function useTokenRevocation(): void {
  const { notifications, tokenStorage } = useServices();

  async function revokeQueuedTokens() {
    for (const token of await tokenStorage.loadTokensToRevoke()) {
      await revokeToken(token);
      await dequeueToken(tokenStorage, token);
      // Pushes may have arrived since the sign-out. Those of a newer session must stay.
      if (!getSession()) await notifications.dismissAllNotifications();
    }
  }

  useRetriedTask({
    taskKey: ['tokenRevocation'],
    runTask: revokeQueuedTokens,
    retryIntervalMs: RETRY_INTERVAL_MS,
  });
}

async function queueSessionRevocation(tokenStorage: TokenStorage): Promise<void> {
  const queuedTokens = await tokenStorage.loadTokensToRevoke();
  const session = getSession();
  if (session) await tokenStorage.saveTokensToRevoke([...queuedTokens, session.token]);
}

/** Reads the queue again, because a sign-out may have extended it during the request. */
async function dequeueToken(tokenStorage: TokenStorage, revokedToken: string): Promise<void> {
  const queuedTokens = await tokenStorage.loadTokensToRevoke();
  await tokenStorage.saveTokensToRevoke(queuedTokens.filter((token) => token !== revokedToken));
}

async function revokeToken(token: string): Promise<void> {
  try {
    await logOut({ headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    const isAlreadyInvalid = hasErrorCode(error, 'unauthenticated');
    if (!isAlreadyInvalid) throw error;
  }
}
