import { File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

import { deviceFileService } from '../../src/services/device/files';
import { moveIntoStorage } from '../../src/services/device/fileStorage';

jest.mock('expo-image-manipulator', () => ({}));

function createLocalFile() {
  const source = new File(Paths.cache, crypto.randomUUID());
  source.create();
  return moveIntoStorage(source.uri, 'room.jpg', 'image/jpeg');
}

async function startUpload(onProgress = jest.fn()) {
  const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201 });
  await deviceFileService.uploadFile({
    url: 'https://api.example/media',
    headers: { Authorization: 'Bearer token' },
    fields: { category: 'listing' },
    file: await createLocalFile(),
    signal: new AbortController().signal,
    onProgress,
  });
  return upload.mock.lastCall[1];
}

describe('uploadFile', () => {
  it('sends the fields and a part named "file" as multipart', async () => {
    expect(await startUpload()).toMatchObject({
      uploadType: UploadType.MULTIPART,
      parameters: { category: 'listing' },
      fieldName: 'file',
      headers: { Authorization: 'Bearer token' },
    });
  });

  it.each([
    { bytesSent: 250, totalBytes: 1000, expectedFraction: 0.25 },
    { bytesSent: 250, totalBytes: -1, expectedFraction: 0 },
  ])('reports $bytesSent of $totalBytes bytes as $expectedFraction', async (progress) => {
    const onProgress = jest.fn();
    const options = await startUpload(onProgress);

    options.onProgress(progress);

    expect(onProgress).toHaveBeenCalledWith(progress.expectedFraction);
  });
});

describe('deletion', () => {
  it('deleteFile succeeds for a file that is already gone', async () => {
    const file = await createLocalFile();
    deviceFileService.deleteFile(file);

    expect(() => deviceFileService.deleteFile(file)).not.toThrow();
  });

  it('deleteAllFiles deletes the stored files', async () => {
    const file = await createLocalFile();

    await deviceFileService.deleteAllFiles();

    expect(new File(deviceFileService.getFileUri(file)).exists).toBe(false);
  });

  it.each(['clearMemoryCache', 'clearDiskCache'])('deleteAllFiles calls Image.%s', async (name) => {
    const clearCache = jest.spyOn(Image, name).mockClear();

    await deviceFileService.deleteAllFiles();

    expect(clearCache).toHaveBeenCalledTimes(1);
  });
});
