import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getChannels, registerPushToken, sendTestAlert } from '@/api/generated/notifications';
import type { ChannelStatus, PushTokenRequest } from '@/api/types';
import { useServices } from '@/services';

import { queryKeys } from './keys';
import { usePermission } from './permissions';
import { useRetriedTask } from './retriedTask';

export type PushStatus = ChannelStatus | 'noPermission';

const PUSH_TOKEN_KEY = ['pushToken'];
const RETRY_INTERVAL_MS = 30_000;

export function useChannels() {
  return useQuery({ queryKey: queryKeys.channels, queryFn: () => getChannels() });
}

export function useSendTestAlert() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendTestAlert(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.channels }),
  });
}

/** Whether a push reaches this device. The server's status covers all the account's devices. */
export function usePushStatus(): PushStatus | undefined {
  const serverStatus = useChannels().data?.push;
  const permissionStatus = usePermission('notifications').status;
  const pushToken = usePushToken();
  if (serverStatus === undefined || permissionStatus === undefined) return undefined;
  if (serverStatus === 'off') return 'off';
  if (permissionStatus !== 'granted') return 'noPermission';
  return pushToken ? serverStatus : 'noAddress';
}

/** Sends this device's push token to the server once permission is granted, and when it rotates. */
export function usePushTokenRegistration(): void {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const pushToken = usePushToken();

  useEffect(
    () =>
      notifications.subscribeToPushToken((newToken) =>
        queryClient.setQueryData(PUSH_TOKEN_KEY, newToken),
      ),
    [notifications, queryClient],
  );

  async function sendPushToken(body: PushTokenRequest) {
    await registerPushToken(body);
    void queryClient.invalidateQueries({ queryKey: queryKeys.channels });
  }

  useRetriedTask({
    taskKey: ['pushTokenRegistration', pushToken],
    runTask: pushToken ? () => sendPushToken(pushToken) : null,
    retryIntervalMs: RETRY_INTERVAL_MS,
  });
}

function usePushToken(): PushTokenRequest | null {
  const { notifications } = useServices();
  const isGranted = usePermission('notifications').status === 'granted';
  const { data: pushToken = null } = useQuery({
    queryKey: PUSH_TOKEN_KEY,
    queryFn: () => notifications.getPushToken(),
    enabled: isGranted,
    refetchInterval: (query) => (query.state.data ? false : RETRY_INTERVAL_MS),
    meta: { isTransient: true },
  });
  return isGranted ? pushToken : null;
}
