import type { Maps } from '@/services/maps';

export function createFakeMaps() {
  return {} satisfies Maps;
}
