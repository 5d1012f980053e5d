import type { VideoCalling } from '../videoCalling';

export const nativeVideoCalling: VideoCalling = {};
