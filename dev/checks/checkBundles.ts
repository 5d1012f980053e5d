// Checks the release bundles that `expo export` wrote to app/dist.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import licenses from '../../app/assets/licenses/generated.json';
import { collectLicenses } from '../licenses/collectLicenses';
import { readReleaseBundles } from '../releaseBundles';

const MAX_BYTECODE_BYTES = 6_000_000;
// Three weights of Urbanist, and Material Icons.
const EXPECTED_FONT_COUNT = 4;
const DEVELOPMENT_SOURCE =
  /^\/?(dev|e2e|server|app\/test)\/|node_modules\/(react-native-web|react-dom|maplibre-gl|pmtiles)\//;

const bundles = readReleaseBundles();

for (const { platform, sources, assets, byteCount } of bundles) {
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;

  assert(sources.includes('/app/src/App.tsx'), 'source paths are not relative to the repository');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert(byteCount <= MAX_BYTECODE_BYTES, `${platform} bundle too large: bytes=${byteCount}`);
  assert.equal(fontCount, EXPECTED_FONT_COUNT);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${fontCount} fonts, no dev code`);
}

assert(
  isDeepStrictEqual(licenses, collectLicenses(bundles)),
  'license texts are out of date: run "npm run generate:licenses --workspace dev"',
);
