import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';

import {
  getSettings,
  resumeScreening,
  suspendScreening,
  undoSettingsChange,
  updateSettings,
} from '@/api/generated/settings';
import type { SettingsResponse, SettingsUpdateRequest } from '@/api/types';

import { queryKeys } from './keys';
import { refetchPhoneResources } from './phoneCache';

export type SettingsChanges = Partial<Omit<SettingsUpdateRequest, 'version'>>;

interface SettingsEdit {
  /** The settings as they were when the edit began. */
  base: SettingsResponse;
  changes: SettingsChanges;
}

/** The phone's settings, with the edits that are still being saved already applied. */
export function useSettings(phoneId: string) {
  const queryKey = queryKeys.phoneResource(phoneId, 'settings');
  const unsavedChanges = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => (mutation.state.variables as SettingsEdit).changes,
  });
  return useQuery({
    queryKey,
    queryFn: () => getSettings(phoneId),
    select: (settings) =>
      unsavedChanges.reduce<SettingsResponse>(
        (merged, changes) => ({ ...merged, ...changes }),
        settings,
      ),
  });
}

/** Edits are saved one at a time. They conflict with other caregivers' edits only. */
export function useUpdateSettings(phoneId: string, { hasInlineErrors = false } = {}) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.phoneResource(phoneId, 'settings');
  return useMutation({
    mutationKey: queryKey,
    scope: { id: queryKey.join() },
    // Finished saves stay in the cache for `advancePastOwnSaves`.
    gcTime: Infinity,
    mutationFn: ({ base, changes }: SettingsEdit) =>
      updateSettings(phoneId, { ...advancePastOwnSaves(queryClient, queryKey, base), ...changes }),
    onSuccess(settings) {
      queryClient.setQueryData(queryKey, settings);
      // The phone may have applied the edit before this response arrived.
      void queryClient.invalidateQueries({ queryKey });
    },
    meta: { hasInlineErrors },
  });
}

export function useSetScreeningSuspended(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isSuspended: boolean) =>
      isSuspended ? suspendScreening(phoneId) : resumeScreening(phoneId),
    onSuccess: () =>
      Promise.all([
        refetchPhoneResources(queryClient, phoneId, ['settings']),
        queryClient.invalidateQueries({ queryKey: queryKeys.phones }),
      ]),
  });
}

export function useUndoSettingsChange(phoneId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (auditEventId: string) => undoSettingsChange(phoneId, auditEventId),
    onSuccess: () => refetchPhoneResources(queryClient, phoneId, ['settings', 'auditEvents']),
    meta: { hasInlineErrors: true },
  });
}

/** Returns the newest version that this app produced from `base` with no other edit in between. */
function advancePastOwnSaves(
  queryClient: QueryClient,
  mutationKey: QueryKey,
  base: SettingsResponse,
): SettingsResponse {
  let latest = base;
  for (const mutation of queryClient
    .getMutationCache()
    .findAll({ mutationKey, status: 'success' })) {
    const saved = mutation.state.data as SettingsResponse;
    if (saved.version === latest.version + 1) latest = saved;
  }
  return latest;
}
