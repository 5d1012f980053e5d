import { isAxiosError, isCancel } from 'axios';

import { isConnectionError } from '@/api/errors';
import { httpClient } from '@/api/httpClient';
import { useConnectionStore } from '@/stores/connection';
import { getSession, setSession } from '@/stores/session';

/** Connects the HTTP client to the session and connection stores. Returns the undo function. */
export function connectHttpClient(apiUrl: string): () => void {
  httpClient.defaults.baseURL = apiUrl;

  httpClient.interceptors.request.use((config) => {
    config.headers.Authorization ??= getAuthorizationHeader();
    return config;
  });

  httpClient.interceptors.response.use(
    (response) => {
      useConnectionStore.setState({ isApiReachable: true });
      return response;
    },
    (error: unknown) => {
      if (!isCancel(error))
        useConnectionStore.setState({ isApiReachable: !isConnectionError(error) });
      if (isCurrentTokenRefused(error)) setSession(null);
      throw error;
    },
  );

  return () => {
    httpClient.interceptors.request.clear();
    httpClient.interceptors.response.clear();
  };
}

function getAuthorizationHeader(): string | undefined {
  const session = getSession();
  return session ? `Bearer ${session.token}` : undefined;
}

/** A late 401 for an earlier session must not end the current one. */
function isCurrentTokenRefused(error: unknown): boolean {
  return (
    isAxiosError(error) &&
    error.response?.status === 401 &&
    error.config?.headers.Authorization === getAuthorizationHeader()
  );
}
