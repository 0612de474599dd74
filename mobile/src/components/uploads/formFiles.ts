import type { FileService, LocalFile } from '../../services/files';

/** A file in a form: attached to the record on the server, or the form's own copy. Safe to persist. */
export type FormFile = { mediaKey: string } | { localFile: LocalFile };

export function toFormFiles(mediaKeys: string[]): FormFile[] {
  return mediaKeys.map((mediaKey) => ({ mediaKey }));
}

export function getFormFileId(formFile: FormFile): string {
  return 'mediaKey' in formFile ? formFile.mediaKey : formFile.localFile.storageName;
}

export function getLocalFiles(formFiles: FormFile[]): LocalFile[] {
  return formFiles.flatMap((formFile) => ('localFile' in formFile ? [formFile.localFile] : []));
}

/** Call it when the form has been saved or discarded. */
export function deleteLocalFiles(files: FileService, formFiles: FormFile[]): void {
  getLocalFiles(formFiles).forEach((localFile) => files.deleteFile(localFile));
}
