import type { VideoCalling } from '@/services/videoCalling';

export function createFakeVideoCalling() {
  return {} satisfies VideoCalling;
}
