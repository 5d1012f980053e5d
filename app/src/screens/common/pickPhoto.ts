import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { Files } from '@/services/files';

import { isImageTruncated } from './isImageTruncated';

const MAX_PHOTO_SIDE = 800;

export type PhotoSource = 'camera' | 'library';

/** Returns the URI of a square, shrunk JPEG, or null if the user cancels. */
export async function pickPhoto(source: PhotoSource, files: Files): Promise<string | null> {
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const result = await launchPicker({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] });
  const asset = result.assets?.[0];
  if (!asset) return null;
  // Decoders fill in the missing rows, and the shrunk copy would pass the server's check.
  if (isImageTruncated(await files.readBytes(asset.uri))) {
    throw new Error(`image is truncated: uri=${asset.uri}`);
  }
  return cropAndShrinkPhoto(asset.uri);
}

export async function cropAndShrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const side = Math.min(width, height);
  const image = await context
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, MAX_PHOTO_SIDE) })
    .renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}
