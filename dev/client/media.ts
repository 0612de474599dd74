import { readData, type Schemas } from './api.ts';
import type { SignedInUser } from './users.ts';

/** Returns the key of the upload. */
export async function uploadMedia(
  user: Pick<SignedInUser, 'api'>,
  category: Schemas['MediaCategory'],
  file: Blob,
): Promise<string> {
  const form = new FormData();
  form.append('category', category);
  form.append('file', file, 'upload');
  // The generated type describes the binary part as a string, so the body is passed as a form.
  const upload = user.api.POST('/media', {
    body: { category, file: '' },
    bodySerializer: () => form,
  });
  return (await readData(upload)).key;
}
