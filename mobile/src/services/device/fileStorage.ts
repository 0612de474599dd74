import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { LocalFile, RemoteFile } from '../files';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' };

// The system may empty the cache directory, so files that wait for an upload are kept outside it.
function getUploadDirectory(): Directory {
  return new Directory(Paths.document, 'uploads');
}

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function openLocalFile(file: Pick<LocalFile, 'storageName'>): File {
  return new File(getUploadDirectory(), file.storageName);
}

export async function moveIntoStorage(
  sourceUri: string,
  displayName: string,
  mimeType: keyof typeof EXTENSIONS,
): Promise<LocalFile> {
  const storageName = `${randomUUID()}.${EXTENSIONS[mimeType]}`;
  const destination = openLocalFile({ storageName });
  getUploadDirectory().create({ idempotent: true });
  await new File(sourceUri).move(destination);
  return { storageName, displayName, mimeType, byteCount: destination.size };
}

/** Rejects when the server answers with an error status. */
export function downloadFile({ url, headers, fileName }: RemoteFile): Promise<File> {
  const directory = getDownloadDirectory();
  directory.create({ idempotent: true });
  return File.downloadFileAsync(url, new File(directory, fileName), { headers, idempotent: true });
}

export function deleteFile(file: LocalFile): void {
  deleteIfPresent(openLocalFile(file));
}

export async function deleteAllFiles(): Promise<void> {
  deleteIfPresent(getUploadDirectory());
  deleteIfPresent(getDownloadDirectory());
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
