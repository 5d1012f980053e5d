import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../app/dist');
const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string; assets: { ext: string }[] }>;
}

/** Reads the release bundles that `expo export` wrote to app/dist. */
export function readReleaseBundles() {
  const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
    const byteCount = statSync(path.join(EXPORT_DIRECTORY, bundle)).size;
    return { platform, sources, assets, byteCount };
  });
}

function readExportedJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, fileName), 'utf8')) as Content;
}
