import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset
} from 'expo-image-picker';

import type { ImagePicker, ImageSource } from '../pickers';

const MAX_EDGE_PX = 2560;
const JPEG_QUALITY = 0.85;
const MAX_SELECTION_COUNT = 10;

export const deviceImagePicker: ImagePicker = {
  async pickImages(source) {
    // The system photo picker needs no permission: the user chooses what the app receives.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    try {
      const result = await launchPicker(source);
      if (result.canceled) return { status: 'canceled' };
      return { status: 'picked', uris: await encodeAssets(result.assets) };
    } catch (error) {
      // Below Android 10 the camera also requests the storage permission, during the launch.
      if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') {
        return { status: 'denied' };
      }
      throw error;
    }
  },
  async takePendingImages() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`the pending pick failed with code ${result.code}: ${result.message}`);
    }
    return encodeAssets(result?.assets ?? []);
  }
};

function launchPicker(source: ImageSource) {
  return source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: MAX_SELECTION_COUNT
      });
}

/** Sequential, because one decoded camera image takes tens of megabytes. */
async function encodeAssets(assets: ImagePickerAsset[]): Promise<string[]> {
  const uris: string[] = [];
  try {
    for (const asset of assets) uris.push(await encodeAsJpeg(asset));
    return uris;
  } catch (error) {
    uris.forEach(deleteCachedFile);
    throw error;
  } finally {
    assets.forEach((asset) => deleteCachedFile(asset.uri));
  }
}

/** Encoding from pixels converts HEIC and drops the EXIF tags, GPS included, that pickers copy. */
async function encodeAsJpeg({ uri, width, height }: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
    }
    const image = await context.renderAsync();
    const result = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
    return result.uri;
  } finally {
    context.release();
  }
}

function deleteCachedFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
