// Checks the release bundles that `expo export` wrote to app/dist.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../../app/dist');
const MAX_BYTECODE_BYTES = 6_000_000;
// Three weights of Urbanist, and Material Icons.
const EXPECTED_FONT_COUNT = 4;
const DEVELOPMENT_SOURCE =
  /^\/?(dev|e2e|server|app\/test)\/|node_modules\/(react-native-web|react-dom|maplibre-gl|pmtiles)\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { ext: string }[] }>;
}

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8')) as Content;
}

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');

for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const byteCount = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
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
