import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { ApiError } from '../../api/errors';
import { uploadMedia } from '../../api/media';
import type { Schema } from '../../api/types';
import { useServices } from '../../services';
import type { LocalFile } from '../../services/files';
import { getFormFileId, getLocalFiles, type FormFile } from './formFiles';

export type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; error: unknown }
  | { status: 'uploaded'; mediaKey: string };

export interface Uploads {
  getState: (formFile: FormFile) => UploadState;
  retryFailed: () => void;
  /**
   * Waits for the uploads, repeats the failed ones and calls `send` with the media keys in order.
   * If the server answers that an upload has expired, it uploads again and calls `send` once more.
   */
  sendWithKeys: <Result>(send: (mediaKeys: string[]) => Promise<Result>) => Promise<Result>;
}

const QUEUED_STATE: UploadState = { status: 'uploading', progress: 0 };

function hasExpiredUpload(error: unknown, field: string): boolean {
  return error instanceof ApiError && error.fields[field]?.code === 'upload_expired';
}

/**
 * Uploads each local file of `formFiles` as soon as it appears. `field` is the request field that
 * takes the keys. Keys are not persisted, because they expire: a restored form uploads again.
 */
export function useUploads(
  category: Schema<'MediaCategory'>,
  field: string,
  formFiles: FormFile[],
): Uploads {
  const { files } = useServices();
  const [statesById, setStatesById] = useState<Record<string, UploadState>>({});
  const keyPromisesById = useRef(new Map<string, Promise<string>>());
  const lastUpload = useRef<Promise<unknown>>(Promise.resolve());

  function getState(formFile: FormFile): UploadState {
    return 'mediaKey' in formFile
      ? { status: 'uploaded', mediaKey: formFile.mediaKey }
      : (statesById[getFormFileId(formFile)] ?? QUEUED_STATE);
  }

  // One at a time: on a slow connection, parallel uploads would stall each other into a timeout.
  function enqueueUpload(file: LocalFile): Promise<string> {
    const id = file.storageName;
    const setState = (state: UploadState): void =>
      setStatesById((states) => ({ ...states, [id]: state }));
    const onProgress = (progress: number): void => setState({ status: 'uploading', progress });

    setState(QUEUED_STATE);
    const keyPromise = lastUpload.current.then(() =>
      uploadMedia(files, { file, category, onProgress }),
    );
    keyPromisesById.current.set(id, keyPromise);
    lastUpload.current = keyPromise.then(
      (mediaKey) => setState({ status: 'uploaded', mediaKey }),
      (error: unknown) => {
        keyPromisesById.current.delete(id);
        setState({ status: 'failed', error });
      },
    );
    return keyPromise;
  }

  function ensureUpload(file: LocalFile): Promise<string> {
    return keyPromisesById.current.get(file.storageName) ?? enqueueUpload(file);
  }

  function resolveKeys(): Promise<string[]> {
    return Promise.all(
      formFiles.map((formFile) =>
        'mediaKey' in formFile ? formFile.mediaKey : ensureUpload(formFile.localFile),
      ),
    );
  }

  const uploadNewFiles = useEffectEvent(() =>
    getLocalFiles(formFiles)
      .filter((file) => !(file.storageName in statesById))
      .forEach(ensureUpload),
  );
  useEffect(() => uploadNewFiles(), [formFiles]);

  return {
    getState,
    retryFailed: () => getLocalFiles(formFiles).forEach(ensureUpload),
    sendWithKeys: async (send) =>
      send(await resolveKeys()).catch(async (error: unknown) => {
        if (!hasExpiredUpload(error, field)) {
          throw error;
        }
        keyPromisesById.current.clear();
        return send(await resolveKeys());
      }),
  };
}
