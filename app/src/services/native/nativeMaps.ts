import { useSessionStore } from '@/stores/session';

import type { Maps } from '../maps';
import { loadMapAssets } from './nativeMapAssets';
import { clearMapSession } from './nativeMapSession';
import { NativeMapView } from './NativeMapView';

// Not in a component: the account can sign out in a launch that never mounted a map.
useSessionStore.subscribe((state, previousState) => {
  if (previousState.session && !state.session) void clearMapSession();
});

export const nativeMaps: Maps = { loadAssets: loadMapAssets, MapView: NativeMapView };
