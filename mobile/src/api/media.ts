import type { ImageSource } from 'expo-image';

import type { FileService, LocalFile } from '../services/files';
import { buildApiUrl, buildAuthorizationHeaders, runRequest } from './client';
import type { Schema } from './types';

export function buildMediaSource(
  key: string,
  size: Schema<'ImageSize'>,
  token: string | undefined,
): ImageSource {
  return {
    uri: buildApiUrl(`/media/${key}?size=${size}`),
    headers: buildAuthorizationHeaders(token),
  };
}

interface MediaUpload {
  file: LocalFile;
  category: Schema<'MediaCategory'>;
  onProgress?: (fraction: number) => void;
}

/** Returns the media key. A slow upload times out only when it stops making progress. */
export async function uploadMedia(
  files: FileService,
  { file, category, onProgress }: MediaUpload,
): Promise<string> {
  const { key } = await runRequest<Schema<'UploadResponse'>>(async (context) => {
    const response = await files.uploadFile({
      url: buildApiUrl('/media'),
      headers: context.headers,
      fields: { category },
      file,
      signal: context.signal,
      onProgress: (fraction) => {
        context.restartTimeout();
        onProgress?.(fraction);
      },
    });
    const body = JSON.parse(response.body);
    return response.status < 400 ? { data: body, response } : { error: body, response };
  });
  return key;
}
