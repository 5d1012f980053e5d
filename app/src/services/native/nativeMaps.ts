import { OfflineManager } from '@maplibre/maplibre-react-native';

import { useSessionStore } from '@/stores/session';

import type { Maps } from '../maps';
import { loadMapAssets } from './nativeMapAssets';
import { removeMapAuthorization } from './nativeMapSession';
import { NativeMapView } from './NativeMapView';

// The header belongs to the process, not to a mounted map.
useSessionStore.subscribe(({ session }) => {
  if (!session) removeMapAuthorization();
});

export const nativeMaps: Maps = {
  loadAssets: loadMapAssets,
  clearTileCache: () => OfflineManager.resetDatabase(),
  MapView: NativeMapView,
};
