import { Directory, File, Paths } from 'expo-file-system';

import { nativeFiles } from './nativeFiles';

test('the bytes of a local file are read', async () => {
  const file = new File(Paths.cache, 'photo.jpg');
  file.write(Uint8Array.of(1, 2, 3));

  expect(await nativeFiles.readBytes(file.uri)).toEqual(Uint8Array.of(1, 2, 3));
});

test("an upload part names the file that React Native's FormData streams", async () => {
  const part = await nativeFiles.createUploadPart('file:///cache/photo.jpg');

  expect(part).toEqual({
    uri: 'file:///cache/photo.jpg',
    name: 'photo.jpg',
    type: 'application/octet-stream',
  });
});

test('deleting temporary media removes a picked photo', () => {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  directory.create();
  const photo = new File(directory, 'photo.jpg');
  photo.write(Uint8Array.of(1));

  nativeFiles.deleteTemporaryMedia();

  expect(photo.exists).toBe(false);
});
