import { useMemo } from 'react';

import { useServices } from '@/services';
import { getSession } from '@/stores/session';

export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

/** Turns a private `/media/…` path into a source that image and audio players can load. */
export function createMediaSource(
  apiUrl: string,
  url: string | null | undefined,
): MediaSource | null {
  if (!url) return null;
  return { uri: apiUrl + url, headers: { Authorization: `Bearer ${getSession()?.token}` } };
}

export function useMediaSource(url: string | null | undefined): MediaSource | null {
  const { apiUrl } = useServices();
  // A renewed token does not invalidate the old one, so it is no reason to load the file again.
  return useMemo(() => createMediaSource(apiUrl, url), [apiUrl, url]);
}
