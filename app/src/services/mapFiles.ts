import glyphs0 from '@assets/map/glyphs/NotoSans-Medium/0-255.pbf';
import glyphs1024 from '@assets/map/glyphs/NotoSans-Medium/1024-1279.pbf';
import glyphs1280 from '@assets/map/glyphs/NotoSans-Medium/1280-1535.pbf';
import glyphs1536 from '@assets/map/glyphs/NotoSans-Medium/1536-1791.pbf';
import glyphs256 from '@assets/map/glyphs/NotoSans-Medium/256-511.pbf';
import glyphs512 from '@assets/map/glyphs/NotoSans-Medium/512-767.pbf';
import glyphs65024 from '@assets/map/glyphs/NotoSans-Medium/65024-65279.pbf';
import glyphs768 from '@assets/map/glyphs/NotoSans-Medium/768-1023.pbf';
import glyphs7680 from '@assets/map/glyphs/NotoSans-Medium/7680-7935.pbf';
import glyphs7936 from '@assets/map/glyphs/NotoSans-Medium/7936-8191.pbf';
import glyphs8192 from '@assets/map/glyphs/NotoSans-Medium/8192-8447.pbf';
import glyphs8448 from '@assets/map/glyphs/NotoSans-Medium/8448-8703.pbf';
import worldArchive from '@assets/map/world.pmtiles';

export const WORLD_ARCHIVE_ASSET = worldArchive;

export const GLYPH_FONT_STACK = 'NotoSans-Medium';

export const GLYPH_ASSETS_BY_RANGE: Record<string, number> = {
  '0-255': glyphs0,
  '256-511': glyphs256,
  '512-767': glyphs512,
  '768-1023': glyphs768,
  '1024-1279': glyphs1024,
  '1280-1535': glyphs1280,
  '1536-1791': glyphs1536,
  '7680-7935': glyphs7680,
  '7936-8191': glyphs7936,
  '8192-8447': glyphs8192,
  '8448-8703': glyphs8448,
  '65024-65279': glyphs65024,
};
