import { isImageTruncated } from './isImageTruncated';

const THUMBNAIL_SEGMENT = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
const JPEG = [0xff, 0xd8, ...THUMBNAIL_SEGMENT, 0xff, 0xda, 0, 2, 1, 2, 3, 0xff, 0xd9];
const PNG = Array.from('\x89PNG data IEND', (character) => character.charCodeAt(0));

test.each([
  ['a complete JPEG', JPEG],
  ['a JPEG followed by the video of a motion photo', [...JPEG, 0xff, 0xda, 7]],
  ['a complete PNG', PNG],
  ['another format', [1, 2, 3]],
])('%s is not truncated', (_description, bytes) => {
  expect(isImageTruncated(Uint8Array.from(bytes))).toBe(false);
});

test.each([
  ['a JPEG with a complete thumbnail', JPEG],
  ['a PNG', PNG],
])('%s is truncated without its last bytes', (_description, bytes) => {
  expect(isImageTruncated(Uint8Array.from(bytes.slice(0, -3)))).toBe(true);
});
