import { File } from 'expo-file-system';

import type { Files } from '../files';

export const nativeFiles: Files = {
  createUploadPart(uri) {
    // React Native's FormData streams a part of this shape from disk. The server reads the type
    // from the bytes.
    const part = { uri, name: new File(uri).name, type: 'application/octet-stream' };
    return Promise.resolve(part as unknown as Blob);
  },
  readBytes: (uri) => new File(uri).bytes(),
};
