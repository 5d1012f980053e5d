export type VideoCalling = object;
