import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useRef } from 'react';

import { listLostPhoneIds } from '@/queries/phoneCache';
import { usePhones } from '@/queries/phones';
import { useServices } from '@/services';
import { useSessionStore } from '@/stores/session';

/** Deletes the photos, clips and map tiles on disk at sign-out, and when access to a phone ends. */
export function usePrivateFileCleanup(): void {
  const { files, maps } = useServices();
  const phones = usePhones().data;
  const previousPhones = useRef(phones);

  const deleteFiles = useEffectEvent(() => {
    void Promise.all([Image.clearDiskCache(), Image.clearMemoryCache(), maps.clearTileCache()]);
    files.deleteTemporaryMedia();
  });

  useEffect(() => {
    if (listLostPhoneIds(previousPhones.current, phones).length > 0) deleteFiles();
    previousPhones.current = phones;
  }, [phones]);

  useEffect(() => {
    return useSessionStore.subscribe(({ session }) => {
      if (!session) deleteFiles();
    });
  }, []);
}
