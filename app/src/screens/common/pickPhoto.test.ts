import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { Files } from '@/services/files';

import { cropAndShrinkPhoto, pickPhoto } from './pickPhoto';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///camera.jpg' }] })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///library.heic' }] })),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const HEIC_HEADER = Array.from('\0\0\0\x18ftypheic', (character) => character.charCodeAt(0));
const TRUNCATED_JPEG = [0xff, 0xd8, 0xff, 0xda, 0, 2, 1];

function createFiles(bytes = HEIC_HEADER): Files {
  return {
    createUploadPart: jest.fn(),
    deleteTemporaryMedia: jest.fn(),
    readBytes: async () => Uint8Array.from(bytes),
  };
}

function mockImage(width: number, height: number) {
  const saveAsync = async ({ format }: { format: string }) => ({ uri: `file:///output.${format}` });
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync }),
  };
  jest.mocked(ImageManipulator).manipulate.mockReturnValue(context as never);
  return context;
}

test('a HEIC photo is converted to a JPEG', async () => {
  mockImage(4032, 3024);

  expect(await pickPhoto('library', createFiles())).toBe('file:///output.jpeg');
});

test('the camera source opens the camera', async () => {
  mockImage(4032, 3024);

  await pickPhoto('camera', createFiles());

  expect(launchCameraAsync).toHaveBeenCalled();
});

test('cancelling the picker gives no photo', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await pickPhoto('library', createFiles())).toBeNull();
});

test('a truncated photo is rejected', async () => {
  await expect(pickPhoto('library', createFiles(TRUNCATED_JPEG))).rejects.toThrow('truncated');
});

test('a photo is cropped to its central square', async () => {
  const context = mockImage(401, 300);

  await cropAndShrinkPhoto('file:///contact.jpg');

  expect(context.crop).toHaveBeenCalledWith({ originX: 50, originY: 0, width: 300, height: 300 });
});

test.each([
  [3024, 800],
  [96, 96],
])('a photo of %i px is saved at %i px', async (side, expectedWidth) => {
  const context = mockImage(side, side);

  await cropAndShrinkPhoto('file:///contact.jpg');

  expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth });
});
