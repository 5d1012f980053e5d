import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { PermissionName } from '@/services/permissions';

/** The status is read again whenever the app returns to the foreground. */
export function usePermission(name: PermissionName) {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: status } = useQuery({
    queryKey,
    queryFn: () => permissions.getStatus(name),
    meta: { isTransient: true },
  });

  /** Prompts if the system still allows it, and resolves with whether the permission is granted. */
  async function requestPermission(): Promise<boolean> {
    const newStatus = await permissions.requestPermission(name);
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus === 'granted';
  }

  return { status, requestPermission };
}
