import { Asset } from 'expo-asset';
import { addProtocol } from 'maplibre-gl';
import { FetchSource, PMTiles, Protocol, type Source } from 'pmtiles';

import { GLYPH_ASSETS_BY_RANGE } from '@/services/mapFiles';
import type { MapAuthorization, MapViewProps } from '@/services/maps';

const archiveProtocol = new Protocol();

addProtocol('pmtiles', archiveProtocol.tile);

addProtocol('glyphs', async ({ url }) => {
  const assetId = GLYPH_ASSETS_BY_RANGE[url.slice(url.lastIndexOf('/') + 1)];
  if (assetId === undefined) return { data: new ArrayBuffer(0) };
  const response = await fetch(Asset.fromModule(assetId).uri);
  return { data: await response.arrayBuffer() };
});

/** Tells the `pmtiles://` protocol how to read each archive that `mapStyle` names. */
export function registerArchives(
  mapStyle: MapViewProps['mapStyle'],
  { urlPrefix, token }: MapAuthorization,
): void {
  for (const styleSource of Object.values(mapStyle.sources)) {
    if (styleSource.type !== 'vector' || !styleSource.url) continue;
    const url = styleSource.url.replace('pmtiles://', '');
    const source = url.startsWith(urlPrefix)
      ? new FetchSource(url, new Headers({ Authorization: `Bearer ${token}` }))
      : createWholeFileSource(url);
    archiveProtocol.add(new PMTiles(source));
  }
}

/** Metro serves assets without support for range requests. */
function createWholeFileSource(url: string): Source {
  let contents: Promise<ArrayBuffer> | undefined;
  return {
    getKey: () => url,
    async getBytes(offset, length) {
      contents ??= fetch(url).then((response) => response.arrayBuffer());
      return { data: (await contents).slice(offset, offset + length) };
    },
  };
}
