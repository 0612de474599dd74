import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { SetupError } from '../../stack/errors.ts';
import { drawPortrait, type HairStyle } from './portraits.ts';
import { drawRoom, type RoomKind } from './rooms.ts';
import { convertToJpegBlob, pickCyclic } from './shapes.ts';

const IMAGE_NAME_PATTERN = /\.(jpe?g|png|webp)$/i;

/** Each method returns a JPEG, and the same one for the same arguments. */
export interface Pictures {
  getRoom(kind: RoomKind, variant: number): Promise<Blob>;
  getPortrait(hairStyle: HairStyle, variant: number): Promise<Blob>;
}

function readPhoto(filePath: string): Promise<Blob> {
  return convertToJpegBlob(sharp(filePath, { autoOrient: true }));
}

async function listImages(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch(() => []);
  const imageNames = names.filter((name) => IMAGE_NAME_PATTERN.test(name)).sort();
  if (imageNames.length === 0) {
    throw new SetupError(`--photos: found no JPEG, PNG or WebP file in ${directory}`);
  }
  return imageNames.map((name) => path.join(directory, name));
}

async function loadPhotos(photoDirectory: string): Promise<Pictures> {
  const roomPaths = await listImages(path.join(photoDirectory, 'rooms'));
  const portraitPaths = await listImages(path.join(photoDirectory, 'portraits'));
  return {
    getRoom(kind, variant) {
      // A file whose name starts with the kind of room, such as kitchen-2.jpg, is preferred.
      const prefix = kind === 'study' ? 'living' : kind;
      const pathsOfKind = roomPaths.filter((filePath) =>
        path.basename(filePath).startsWith(prefix),
      );
      return readPhoto(pickCyclic(pathsOfKind.length > 0 ? pathsOfKind : roomPaths, variant));
    },
    getPortrait: (_hairStyle, variant) => readPhoto(pickCyclic(portraitPaths, variant)),
  };
}

/** Uses the photos in `photoDirectory` if it is given, and drawings otherwise. */
export async function loadPictures(photoDirectory?: string): Promise<Pictures> {
  if (photoDirectory) {
    return loadPhotos(photoDirectory);
  }
  return { getRoom: drawRoom, getPortrait: drawPortrait };
}
