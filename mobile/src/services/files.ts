/**
 * A file in the app's own storage, which outlives a restart. The value is safe to persist: it holds
 * no absolute path, because iOS moves the app's directory on an update.
 */
export interface LocalFile {
  /** Unique within the app's storage. */
  storageName: string;
  /** The name that the user knows the file by. */
  displayName: string;
  mimeType: string;
  byteCount: number;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; files: LocalFile[]; unreadableCount: number }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Multipart text fields, sent before the `file` part. */
  fields: Record<string, string>;
  file: LocalFile;
  signal: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

export interface FileService {
  /**
   * Returns files of at most 1600 px on the long edge: a PNG as PNG, and any other as JPEG.
   * `unreadableCount` counts the photos that could not be decoded.
   */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns a PDF as it is and an image as `pickPhotos` does, or null when the user cancels. */
  pickDocument(): Promise<LocalFile | null>;
  getFileUri(file: LocalFile): string;
  /** Resolves for every HTTP status. Rejects on a network error or when `signal` aborts. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Succeeds when the file is already gone. */
  deleteFile(file: LocalFile): void;
  /** Deletes every local file, every download and the image cache. */
  deleteAllFiles(): Promise<void>;
  /** Downloads a document and shows it in the system viewer. */
  previewRemoteFile(file: RemoteFile): Promise<void>;
  /** Downloads a file and opens the system share sheet, from which the user can save it. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
}
