import { nativeFiles } from './nativeFiles';

test("an upload part names the file that React Native's FormData streams", async () => {
  const part = await nativeFiles.createUploadPart('file:///cache/photo.jpg');

  expect(part).toEqual({
    uri: 'file:///cache/photo.jpg',
    name: 'photo.jpg',
    type: 'application/octet-stream',
  });
});
