import { fetchRoomPhoto } from '../../../dev/client/devService';
import { getStackAddress } from '../../../dev/client/stackAddress';
import type { FileService, LocalFile } from '../../src/services/files';

/** Each picker returns one drawn photo, and uploads reach the real server. */
export function createFakeFileService(): jest.Mocked<FileService> {
  const blobsByName = new Map<string, Blob>();

  async function createPhoto(): Promise<LocalFile> {
    const blob = await fetchRoomPhoto(getStackAddress());
    const storageName = `${crypto.randomUUID()}.jpg`;
    blobsByName.set(storageName, blob);
    return { storageName, displayName: 'photo.jpg', mimeType: blob.type, byteCount: blob.size };
  }

  return {
    pickPhotos: jest.fn(async (_source, _maxCount) => ({
      status: 'picked' as const,
      files: [await createPhoto()],
      unreadableCount: 0,
    })),
    pickDocument: jest.fn(createPhoto),
    getFileUri: jest.fn((file) => `file:///uploads/${file.storageName}`),
    uploadFile: jest.fn(async ({ url, headers, fields, file, signal, onProgress }) => {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', blobsByName.get(file.storageName)!, file.storageName);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    }),
    deleteFile: jest.fn((file) => void blobsByName.delete(file.storageName)),
    deleteAllFiles: jest.fn(async () => blobsByName.clear()),
    previewRemoteFile: jest.fn(async (_file) => {}),
    shareRemoteFile: jest.fn(async (_file) => {}),
  };
}
