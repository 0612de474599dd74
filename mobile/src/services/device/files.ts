import { UploadType } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { FileService, UploadRequest, UploadResponse } from '../files';
import { pickDocument, pickPhotos } from './filePickers';
import { deleteAllFiles, deleteFile, downloadFile, openLocalFile } from './fileStorage';

function uploadFile(request: UploadRequest): Promise<UploadResponse> {
  return openLocalFile(request.file).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    // Both platforms write these before the file part.
    parameters: request.fields,
    // Android would name the part after the file.
    fieldName: 'file',
    mimeType: request.file.mimeType,
    headers: request.headers,
    // A background session on iOS waits for a connection instead of failing.
    sessionType: 'foreground',
    signal: request.signal,
    onProgress({ bytesSent, totalBytes }) {
      request.onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0);
    },
  });
}

export const deviceFileService: FileService = {
  pickPhotos,
  pickDocument,
  uploadFile,
  deleteFile,
  deleteAllFiles,
  getFileUri: (file) => openLocalFile(file).uri,
  async previewRemoteFile(remoteFile) {
    const file = await downloadFile(remoteFile);
    await file.preview();
  },
  async shareRemoteFile(remoteFile) {
    const file = await downloadFile(remoteFile);
    await Sharing.shareAsync(file.uri);
  },
};
