import type { FileService, LocalFile, RemoteFile } from '@semestead/mobile/src/services/files';
import { randomUUID } from 'expo-crypto';
import * as fileStore from 'idb-keyval';

import { chooseFiles, resizeToJpeg } from './filePicker';
import { readLaunchOption } from './launchOptions';
import { uploadBlob } from './upload';

async function downloadToObjectUrl(file: RemoteFile): Promise<string> {
  const response = await fetch(file.url, { headers: file.headers });
  if (!response.ok) {
    throw new Error(`GET ${file.url} answered ${response.status}`);
  }
  return URL.createObjectURL(await response.blob());
}

/** Keeps the files in IndexedDB, so that they outlive a reload as they outlive a phone's restart. */
export async function createFakeFileService(): Promise<FileService> {
  const storedEntries = await fileStore.entries<string, Blob>();
  const urisByName = new Map(
    storedEntries.map(([name, blob]) => [name, URL.createObjectURL(blob)]),
  );

  async function storeBlob(blob: Blob, displayName: string, extension: string): Promise<LocalFile> {
    const storageName = `${randomUUID()}.${extension}`;
    await fileStore.set(storageName, blob);
    urisByName.set(storageName, URL.createObjectURL(blob));
    return { storageName, displayName, mimeType: blob.type, byteCount: blob.size };
  }

  async function storePhoto(file: File): Promise<LocalFile> {
    return storeBlob(await resizeToJpeg(file), file.name, 'jpg');
  }

  return {
    async pickPhotos(source, maxCount) {
      if (readLaunchOption('photoPermission') === 'denied') {
        return { status: 'permissionDenied' };
      }
      const files = await chooseFiles('image/*', source === 'library' && maxCount > 1);
      if (files.length === 0) {
        return { status: 'cancelled' };
      }
      const results = await Promise.allSettled(files.slice(0, maxCount).map(storePhoto));
      const photos = results.flatMap((result) =>
        result.status === 'fulfilled' ? result.value : [],
      );
      return { status: 'picked', files: photos, unreadableCount: results.length - photos.length };
    },
    async pickDocument() {
      const [file] = await chooseFiles('application/pdf,image/*', false);
      if (!file) {
        return null;
      }
      return file.type === 'application/pdf' ? storeBlob(file, file.name, 'pdf') : storePhoto(file);
    },
    getFileUri(file) {
      return urisByName.get(file.storageName) ?? 'about:blank';
    },
    async uploadFile(request) {
      const blob = await fileStore.get<Blob>(request.file.storageName);
      if (!blob) {
        throw new Error(`local file ${request.file.storageName} does not exist`);
      }
      return uploadBlob(request, blob);
    },
    deleteFile(file) {
      urisByName.delete(file.storageName);
      void fileStore.del(file.storageName);
    },
    async deleteAllFiles() {
      urisByName.clear();
      await fileStore.clear();
    },
    async previewRemoteFile(file) {
      window.open(await downloadToObjectUrl(file), '_blank');
    },
    async shareRemoteFile(file) {
      const link = document.createElement('a');
      link.href = await downloadToObjectUrl(file);
      link.download = file.fileName;
      link.click();
    },
  };
}
