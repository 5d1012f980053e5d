import { TransformRequestManager } from '@maplibre/maplibre-react-native';

import type { MapAuthorization } from '../maps';

const HEADER_ID = 'authorization';

/** Replaces any earlier token. The header applies to every map in the process. */
export function authorizeMapRequests({ urlPrefix, token }: MapAuthorization): void {
  TransformRequestManager.addHeader({
    id: HEADER_ID,
    // MapLibre searches the whole URL for this regular expression, so it needs the anchor.
    match: `^${escapeRegExp(urlPrefix)}`,
    name: 'Authorization',
    value: `Bearer ${token}`,
  });
}

export function removeMapAuthorization(): void {
  TransformRequestManager.removeHeader(HEADER_ID);
}

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}
