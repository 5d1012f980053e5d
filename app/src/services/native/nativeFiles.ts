import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../files';

// Where expo-image-picker, expo-image-manipulator and expo-audio (iOS, Android) write.
const MEDIA_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'ExpoAudio', 'Audio'];

export const nativeFiles: Files = {
  createUploadPart(uri) {
    // React Native's FormData streams a part of this shape from disk. The server reads the type
    // from the bytes.
    const part = { uri, name: new File(uri).name, type: 'application/octet-stream' };
    return Promise.resolve(part as unknown as Blob);
  },
  readBytes: (uri) => new File(uri).bytes(),
  deleteTemporaryMedia() {
    for (const name of MEDIA_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
