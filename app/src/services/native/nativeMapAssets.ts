import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

import { GLYPH_ASSETS_BY_RANGE, GLYPH_FONT_STACK, WORLD_ARCHIVE_ASSET } from '../mapFiles';
import type { MapAssets } from '../maps';

const GLYPH_RANGE_SIZE = 256;
const CODE_UNIT_COUNT = 65_536;

export async function loadMapAssets(): Promise<MapAssets> {
  const [worldArchiveUrl, glyphsUrl] = await Promise.all([
    loadLocalUri(WORLD_ARCHIVE_ASSET),
    installGlyphs(),
  ]);
  return { worldArchiveUrl, glyphsUrl };
}

/** MapLibre cannot read byte ranges from inside an Android package, so it needs a real file. */
async function loadLocalUri(assetId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
  if (!localUri) throw new Error(`asset has no localUri: name=${name}`);
  return localUri;
}

/** Lays the glyphs out as `{fontstack}/{range}.pbf`, and returns that URL template. */
async function installGlyphs(): Promise<string> {
  const glyphDirectory = new Directory(Paths.cache, 'glyphs');
  const fontDirectory = new Directory(glyphDirectory, GLYPH_FONT_STACK);
  fontDirectory.create({ intermediates: true, idempotent: true });

  for (let start = 0; start < CODE_UNIT_COUNT; start += GLYPH_RANGE_SIZE) {
    const range = `${start}-${start + GLYPH_RANGE_SIZE - 1}`;
    const file = new File(fontDirectory, `${range}.pbf`);
    const assetId = GLYPH_ASSETS_BY_RANGE[range];
    if (assetId !== undefined) {
      await new File(await loadLocalUri(assetId)).copy(file, { overwrite: true });
    } else if (!file.exists) {
      // MapLibre draws nothing of a tile in which one label needs a missing file.
      file.create();
    }
  }
  return `${glyphDirectory.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}
