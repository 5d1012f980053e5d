import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { splitParagraphs } from './splitParagraphs';
import { dependencies } from '../../app/package.json';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const PACKAGE_DIRECTORY = /^.*node_modules\/(?:@[^/]+\/)?[^/]+/;
const LICENSE_FILE_NAME = /^(licen[cs]e|notice)/i;

/** The fonts and the native libraries, whose licenses differ from those of their npm wrappers. */
const ASSET_LICENSES = [
  {
    name: 'Noto Sans',
    license: 'SIL Open Font License 1.1',
    filePath: 'app/assets/map/glyphs/OFL.txt',
  },
  {
    name: 'Urbanist',
    license: 'SIL Open Font License 1.1',
    filePath: 'node_modules/@expo-google-fonts/urbanist/LICENSE_FONT',
  },
  {
    name: 'Material Icons',
    license: 'Apache 2.0',
    filePath: 'app/assets/licenses/material-icons.txt',
  },
  {
    name: 'MapLibre Native',
    license: 'BSD-2-Clause',
    filePath: 'app/assets/licenses/maplibre-native.txt',
  },
  { name: 'WebRTC', license: 'BSD-3-Clause', filePath: 'app/assets/licenses/webrtc.txt' },
];

/** Reads the licenses of the assets, the direct dependencies and every package in `bundles`. */
export function collectLicenses(bundles: { sources: string[] }[]) {
  const assets = ASSET_LICENSES.map(
    ({ name, license, filePath }) =>
      [name, { license, paragraphs: splitParagraphs(readText(filePath)) }] as const,
  );
  const directories = new Set([
    ...Object.keys(dependencies).map((name) => `/node_modules/${name}`),
    ...bundles
      .flatMap(({ sources }) => sources)
      .flatMap((source) => source.match(PACKAGE_DIRECTORY) ?? []),
  ]);
  return {
    assets: Object.fromEntries(assets),
    libraries: collectPackageLicenses([...directories].sort()),
  };
}

function collectPackageLicenses(directories: string[]) {
  const packages = directories
    .map(readPackage)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  return Object.fromEntries(
    packages.map(({ name, license }) => {
      // Two installed versions of a package can have different copyright notices.
      const texts = packages
        .filter((version) => version.name === name)
        .flatMap((version) => version.texts);
      return [name, { license, paragraphs: [...new Set(texts)].flatMap(splitParagraphs) }];
    }),
  );
}

function readPackage(directory: string) {
  const manifest = JSON.parse(readText(`${directory}/package.json`)) as {
    name: string;
    license: string;
  };
  const texts = readdirSync(path.join(REPOSITORY_DIRECTORY, directory))
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .sort()
    .map((fileName) => readText(`${directory}/${fileName}`));
  return { name: manifest.name, license: manifest.license, texts };
}

function readText(filePath: string): string {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, filePath), 'utf8');
}
