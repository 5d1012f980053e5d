import { useQuery } from '@tanstack/react-query';

import { listMapArchives } from '@/api/generated/maps';
import { useServices } from '@/services';

import { queryKeys } from './keys';

export function useMapArchives() {
  return useQuery({
    queryKey: queryKeys.mapArchives,
    queryFn: async () => (await listMapArchives()).items,
  });
}

/** Prepares the bundled map files, once per launch: their paths change when the app is updated. */
export function useMapAssets() {
  const { maps } = useServices();
  return useQuery({
    queryKey: ['mapAssets'],
    queryFn: () => maps.loadAssets(),
    staleTime: 'static',
    refetchInterval: false,
    meta: { isTransient: true },
  });
}
