import { Asset } from 'expo-asset';
import { lazy, Suspense } from 'react';

import { WORLD_ARCHIVE_ASSET } from '@/services/mapFiles';
import type { Maps } from '@/services/maps';

// MapLibre GL JS is a megabyte of script that most screens do not need.
const BrowserMapView = lazy(async () => ({
  default: (await import('./BrowserMapView')).BrowserMapView,
}));

export const browserMaps: Maps = {
  // MapLibre GL JS keeps tiles in memory only.
  clearTileCache: () => Promise.resolve(),
  loadAssets: () =>
    Promise.resolve({
      worldArchiveUrl: new URL(Asset.fromModule(WORLD_ARCHIVE_ASSET).uri, location.href).href,
      glyphsUrl: 'glyphs://{fontstack}/{range}',
    }),
  MapView: (props) => (
    <Suspense fallback={<div data-testid="map" style={{ flex: 1 }} />}>
      <BrowserMapView {...props} />
    </Suspense>
  ),
};
