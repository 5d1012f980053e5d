import { useState } from 'react';

import { useMapArchives } from '@/queries/maps';
import type { Coordinates } from '@/utils/geo';

import { selectBasemap, WORLD_BASEMAP, type Basemap } from './basemap';

export type FallbackReason = 'noCoverage' | 'unreachable';

interface BasemapState {
  /** Undefined until the app knows which archives exist. */
  basemap?: Basemap;
  /** Why there are no streets at the position. */
  fallbackReason?: FallbackReason;
}

export function useBasemap(position: Coordinates | null): BasemapState {
  const { data: archives, dataUpdatedAt, errorUpdatedAt } = useMapArchives();
  const [initialDataUpdatedAt] = useState(dataUpdatedAt);
  // Streets need the server. Those already drawn stay when the connection drops later.
  const isUnreachable = dataUpdatedAt === initialDataUpdatedAt && errorUpdatedAt > dataUpdatedAt;

  if (!position) return { basemap: WORLD_BASEMAP };
  if (isUnreachable) return { basemap: WORLD_BASEMAP, fallbackReason: 'unreachable' };
  if (!archives) return {};
  const basemap = selectBasemap(archives, position);
  return { basemap, fallbackReason: basemap.kind === 'world' ? 'noCoverage' : undefined };
}
