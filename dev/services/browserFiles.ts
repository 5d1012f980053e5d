import type { Files } from '@/services/files';

export const browserFiles: Files = { createUploadPart: async (uri) => (await fetch(uri)).blob() };
