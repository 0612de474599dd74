import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { deviceFileService } from '../../src/services/device/files';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function createCacheFile(content: string) {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.create();
  file.writeSync(content);
  return file;
}

function mockLibrarySelection(fileNames: string[], mimeType = 'image/heic') {
  const assets = fileNames.map((fileName) => ({
    uri: createCacheFile('HEIC').uri,
    fileName,
    mimeType,
  }));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return assets;
}

function mockDocumentSelection(name: string, mimeType: string) {
  const assets = [{ uri: createCacheFile('original').uri, name, mimeType }];
  jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

function mockEncoder(encode: (format: string) => string) {
  const image = {
    saveAsync: async ({ format }) => ({ uri: createCacheFile(encode(format)).uri }),
    release: jest.fn(),
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
}

function failNextDecode() {
  jest.mocked(ImageManipulator.manipulate).mockReturnValueOnce({
    renderAsync: () => Promise.reject(new Error('could not decode the image')),
    release: jest.fn(),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockEncoder((format) => `encoded as ${format}`);
});

describe('pickPhotos', () => {
  it('stores a HEIC photo as a JPEG outside the cache', async () => {
    mockLibrarySelection(['IMG_1.HEIC']);

    const { files } = await deviceFileService.pickPhotos('library', 1);

    const storedFile = new File(deviceFileService.getFileUri(files[0]));
    expect(storedFile.uri).toContain(Paths.document.uri);
    expect(await storedFile.text()).toBe('encoded as jpeg');
  });

  it('stores a PNG as a PNG, which keeps its transparency', async () => {
    mockLibrarySelection(['plan.png'], 'image/png');

    const { files } = await deviceFileService.pickPhotos('library', 1);

    expect(await new File(deviceFileService.getFileUri(files[0])).text()).toBe('encoded as png');
  });

  it('stores a PNG as a JPEG when it exceeds 5 MB after resizing', async () => {
    mockLibrarySelection(['photo.png'], 'image/png');
    mockEncoder((format) => (format === 'png' ? 'x'.repeat(5 * 1024 * 1024 + 1) : 'small'));

    const { files } = await deviceFileService.pickPhotos('library', 1);

    expect(files).toMatchObject([{ mimeType: 'image/jpeg', byteCount: 5 }]);
  });

  it('limits both edges to 1600 px', async () => {
    const [asset] = mockLibrarySelection(['IMG_1.HEIC']);

    await deviceFileService.pickPhotos('library', 1);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(asset.uri, {
      maxWidth: 1600,
      maxHeight: 1600,
    });
  });

  it("deletes the picker's copy", async () => {
    const [asset] = mockLibrarySelection(['IMG_1.HEIC']);

    await deviceFileService.pickPhotos('library', 1);

    expect(new File(asset.uri).exists).toBe(false);
  });

  it('returns the first maxCount photos when the picker returns more', async () => {
    mockLibrarySelection(['a.jpg', 'b.jpg', 'c.jpg']);

    const { files } = await deviceFileService.pickPhotos('library', 2);

    expect(files.map((file) => file.displayName)).toEqual(['a.jpg', 'b.jpg']);
  });

  it('returns the other photos when one cannot be decoded', async () => {
    mockLibrarySelection(['corrupt.jpg', 'room.jpg']);
    failNextDecode();

    expect(await deviceFileService.pickPhotos('library', 2)).toMatchObject({
      files: [{ displayName: 'room.jpg' }],
      unreadableCount: 1,
    });
  });

  it("deletes the picker's copy of a photo that cannot be decoded", async () => {
    const [asset] = mockLibrarySelection(['corrupt.jpg']);
    failNextDecode();

    await deviceFileService.pickPhotos('library', 1);

    expect(new File(asset.uri).exists).toBe(false);
  });

  it('reports a denied camera permission', async () => {
    jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await deviceFileService.pickPhotos('camera', 1)).toEqual({ status: 'permissionDenied' });
  });

  it('reports a cancelled picker', async () => {
    jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: true });

    expect(await deviceFileService.pickPhotos('library', 1)).toEqual({ status: 'cancelled' });
  });
});

describe('pickDocument', () => {
  it('keeps a PDF as it is', async () => {
    mockDocumentSelection('Lease.pdf', 'application/pdf');

    const file = await deviceFileService.pickDocument();

    expect(file).toMatchObject({ displayName: 'Lease.pdf', mimeType: 'application/pdf' });
    expect(await new File(deviceFileService.getFileUri(file)).text()).toBe('original');
  });

  it('converts an image to JPEG', async () => {
    mockDocumentSelection('Lease.webp', 'image/webp');

    expect(await deviceFileService.pickDocument()).toMatchObject({ mimeType: 'image/jpeg' });
  });

  it('returns null when the user cancels', async () => {
    jest
      .mocked(DocumentPicker.getDocumentAsync)
      .mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFileService.pickDocument()).toBeNull();
  });
});
