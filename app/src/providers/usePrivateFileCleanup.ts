import { Image } from 'expo-image';

import { useServices } from '@/services';

import { useAccessEnd } from './useAccessEnd';

/** Deletes the photos, clips and map tiles on disk at sign-out, and when access to a phone ends. */
export function usePrivateFileCleanup(): void {
  const { files, maps } = useServices();

  function deleteFiles() {
    void Promise.all([Image.clearDiskCache(), Image.clearMemoryCache(), maps.clearTileCache()]);
    files.deleteTemporaryMedia();
  }

  useAccessEnd({ onSignOut: deleteFiles, onPhonesLost: deleteFiles });
}
