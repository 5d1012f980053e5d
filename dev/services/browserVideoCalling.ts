import type { VideoCalling } from '@/services/videoCalling';

export const browserVideoCalling: VideoCalling = {};
