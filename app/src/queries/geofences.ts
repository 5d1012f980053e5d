import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import {
  createGeofence,
  deleteGeofence,
  listGeofences,
  updateGeofence,
} from '@/api/generated/geofences';
import type { GeofenceCreateRequest } from '@/api/types';

import { queryKeys } from './keys';
import { refetchPhoneResources } from './phoneCache';

/** `version` is null for a geofence that does not exist yet. */
type GeofenceDraft = GeofenceCreateRequest & { id: string; version: number | null };

export function useGeofences(phoneId: string) {
  return useQuery({
    queryKey: queryKeys.phoneResource(phoneId, 'geofences'),
    queryFn: async () => (await listGeofences(phoneId)).items,
  });
}

export function useSaveGeofence(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id, version, ...values }: GeofenceDraft) =>
      version === null
        ? createGeofence(phoneId, { ...values, id })
        : updateGeofence(phoneId, id, { ...values, version }),
    onSuccess: () => refetchGeofences(queryClient, phoneId),
    meta: { hasInlineErrors: true },
  });
}

export function useDeleteGeofence(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (geofenceId: string) => deleteGeofence(phoneId, geofenceId),
    onSuccess: () => refetchGeofences(queryClient, phoneId),
  });
}

/** Also refetches the phones, because an edit changes `nearestGeofence`. */
async function refetchGeofences(queryClient: QueryClient, phoneId: string): Promise<void> {
  await Promise.all([
    refetchPhoneResources(queryClient, phoneId, ['geofences']),
    queryClient.invalidateQueries({ queryKey: queryKeys.phones }),
  ]);
}
