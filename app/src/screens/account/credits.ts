import libraryLicenses from './libraryLicenses.json';

const OFL = { license: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org/' };

/** The map entries are the attributions that assets/map/SOURCES.md requires. */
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
  {
    name: 'Natural Earth',
    usage: 'worldMap',
    license: null,
    url: 'https://www.naturalearthdata.com/',
  },
  { name: 'Noto Sans', usage: 'mapFont', ...OFL },
  { name: 'Urbanist', usage: 'appFont', ...OFL },
  {
    name: 'Material Icons',
    usage: 'icons',
    license: 'Apache 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
  },
  {
    name: 'Open Peeps',
    usage: 'portraits',
    license: 'CC0',
    url: 'https://creativecommons.org/publicdomain/zero/1.0/',
  },
] as const;

export const LIBRARY_CREDITS = Object.entries(libraryLicenses).map(([name, license]) => ({
  name,
  license,
  url: `https://www.npmjs.com/package/${name}`,
}));
