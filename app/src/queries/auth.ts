import { useMutation, useQuery } from '@tanstack/react-query';

import {
  logIn,
  refreshSession,
  registerAccount,
  requestCode,
  resetPassword,
} from '@/api/generated/auth';
import type {
  LoginRequest,
  PasswordResetRequest,
  RegisterRequest,
  SessionResponse,
} from '@/api/types';
import { getLanguage } from '@/localization/locale';
import { getSession, setSession } from '@/stores/session';

const RENEWAL_INTERVAL_MS = 12 * 60 * 60 * 1000;

function startSession({ token, account }: SessionResponse): void {
  setSession({ token, accountId: account.id });
}

function useSessionMutation<Body>(requestSession: (body: Body) => Promise<SessionResponse>) {
  return useMutation({
    mutationFn: (body: Body) => requestSession(body),
    onSuccess: startSession,
    meta: { hasInlineErrors: true },
  });
}

export function useLogIn() {
  return useSessionMutation<LoginRequest>(logIn);
}

export function useRegisterAccount() {
  return useSessionMutation((body: RegisterRequest) =>
    registerAccount({ ...body, language: getLanguage() }),
  );
}

export function useResetPassword() {
  return useSessionMutation<PasswordResetRequest>(resetPassword);
}

export function useRequestCode() {
  return useMutation({
    mutationFn: (email: string) => requestCode({ email, language: getLanguage() }),
    meta: { hasInlineErrors: true },
  });
}

/** Renews the token at launch and twice a day, so that a session in use never expires. */
export function useSessionRenewal(): void {
  useQuery({
    queryKey: ['sessionRenewal'],
    async queryFn() {
      const renewedSession = getSession();
      const response = await refreshSession();
      if (getSession() === renewedSession) startSession(response);
      return null;
    },
    staleTime: 'static',
    refetchInterval: RENEWAL_INTERVAL_MS,
    meta: { isTransient: true },
  });
}
