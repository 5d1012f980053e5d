import type { Files } from '@/services/files';

export const browserFiles: Files = {
  createUploadPart: async (uri) => (await fetch(uri)).blob(),
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  // The browser holds them as blobs in memory.
  deleteTemporaryMedia: () => undefined,
};
