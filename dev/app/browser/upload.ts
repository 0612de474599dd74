import type { UploadRequest, UploadResponse } from '@semestead/mobile/src/services/files';

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export function uploadBlob(request: UploadRequest, blob: Blob): Promise<UploadResponse> {
  const form = new FormData();
  for (const [name, value] of Object.entries(request.fields)) {
    form.append(name, value);
  }
  form.append('file', blob, request.file.storageName);

  return new Promise((resolve, reject) => {
    request.signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open('POST', request.url);
    for (const [name, value] of Object.entries(request.headers)) {
      xhr.setRequestHeader(name, value);
    }
    xhr.upload.onprogress = (event) => request.onProgress(event.loaded / event.total);
    xhr.onload = () => resolve({ status: xhr.status, body: xhr.responseText });
    xhr.onerror = () => reject(new TypeError(`upload to ${request.url} failed`));
    xhr.onabort = () => reject(request.signal.reason);
    request.signal.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}
