import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile, PhotoPickResult, PhotoSource } from '../files';
import { moveIntoStorage } from './fileStorage';

const MAX_PHOTO_EDGE = 1600;
const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const JPEG_QUALITY = 0.8;
const PDF_MIME_TYPE = 'application/pdf';

interface PickedImage {
  uri: string;
  mimeType?: string;
}

/** Replaces the picker's copy of an image, which still has its metadata, with a resized one. */
async function storeImage({ uri, mimeType }: PickedImage, displayName: string): Promise<LocalFile> {
  // The limits apply while decoding, so a 50-megapixel photo is never in memory at full size.
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_PHOTO_EDGE,
    maxHeight: MAX_PHOTO_EDGE,
  });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    // Android's JPEG encoder turns transparent pixels black. The server puts those of a PNG on white.
    const png = mimeType === 'image/png' ? await storeAsPng(image, displayName) : null;
    return png ?? (await storeAsJpeg(image, displayName));
  } finally {
    image?.release();
    context.release();
    new File(uri).delete();
  }
}

/** Returns null if the PNG is too large to upload. */
async function storeAsPng(image: ImageRef, displayName: string): Promise<LocalFile | null> {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  const png = new File(uri);
  if (png.size > MAX_PHOTO_BYTES) {
    png.delete();
    return null;
  }
  return moveIntoStorage(uri, displayName, 'image/png');
}

async function storeAsJpeg(image: ImageRef, displayName: string): Promise<LocalFile> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return moveIntoStorage(uri, displayName, 'image/jpeg');
}

/** The system's library picker runs outside the app, so it needs no permission. */
function launchPicker(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerResult> {
  return source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      });
}

export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'permissionDenied' };
  }
  const result = await launchPicker(source, maxCount);
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  // Older Android pickers ignore selectionLimit. One photo at a time bounds the memory in use.
  const assets = result.assets.slice(0, maxCount);
  const files: LocalFile[] = [];
  for (const asset of assets) {
    const displayName = asset.fileName ?? new File(asset.uri).name;
    const file = await storeImage(asset, displayName).catch(() => null);
    if (file) {
      files.push(file);
    }
  }
  return { status: 'picked', files, unreadableCount: assets.length - files.length };
}

export async function pickDocument(): Promise<LocalFile | null> {
  const result = await DocumentPicker.getDocumentAsync({
    type: [PDF_MIME_TYPE, 'image/*'],
    copyToCacheDirectory: true,
  });
  const asset = result.assets?.[0];
  if (!asset) {
    return null;
  }
  return asset.mimeType?.startsWith('image/')
    ? storeImage(asset, asset.name)
    : moveIntoStorage(asset.uri, asset.name, PDF_MIME_TYPE);
}
