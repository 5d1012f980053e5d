import licenses from '@assets/licenses/generated.json';

export interface Credit {
  name: string;
  license?: string;
  /** The license text. */
  paragraphs?: readonly string[];
  /** Opened instead, for a credit without a license text. */
  url?: string;
}

/**
 * The map entries are the attributions that assets/map/SOURCES.md requires. ODbL and CC BY accept
 * a link to the license; OFL, Apache and BSD require a copy of it.
 */
export const ASSET_CREDITS = [
  {
    name: '© OpenStreetMap contributors',
    usage: 'streets',
    license: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: '© GeoNames',
    usage: 'towns',
    license: 'CC BY 4.0',
    url: 'https://creativecommons.org/licenses/by/4.0/',
  },
  { name: 'Natural Earth', usage: 'worldMap', url: 'https://www.naturalearthdata.com/' },
  {
    name: 'Open Peeps',
    usage: 'portraits',
    license: 'CC0',
    url: 'https://creativecommons.org/publicdomain/zero/1.0/',
  },
  { ...getAssetCredit('Urbanist'), usage: 'appFont' },
  { ...getAssetCredit('Noto Sans'), usage: 'mapFont' },
  { ...getAssetCredit('Material Icons'), usage: 'icons' },
  { ...getAssetCredit('MapLibre Native'), usage: 'mapRenderer' },
  { ...getAssetCredit('WebRTC'), usage: 'videoCalls' },
] as const;

export const LIBRARY_CREDITS = Object.entries(licenses.libraries).map(
  ([name, { license, paragraphs }]): Credit =>
    // Some packages are published without a license file.
    paragraphs.length > 0
      ? { name, license, paragraphs }
      : { name, license, url: `https://www.npmjs.com/package/${name}` },
);

export function getCredit(name: string): Credit {
  const credit = [...ASSET_CREDITS, ...LIBRARY_CREDITS].find((item) => item.name === name);
  if (!credit) throw new Error(`credit not found: name=${name}`);
  return credit;
}

function getAssetCredit(name: keyof typeof licenses.assets): Credit {
  return { name, ...licenses.assets[name] };
}
