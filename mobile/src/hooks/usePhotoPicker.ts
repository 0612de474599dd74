import { getText } from '../locales';
import { useServices } from '../services';
import type { LocalFile, PhotoSource } from '../services/files';
import { requestConfirmation } from '../stores/confirmation';
import { showToast } from '../stores/toast';

type PickPhotos = (source: PhotoSource, maxCount: number) => Promise<LocalFile[]>;

/** Returns a picker that gives no files when cancelled, and links to settings when denied. */
export function usePhotoPicker(): PickPhotos {
  const { files, system } = useServices();

  async function offerSettings(source: PhotoSource): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: getText(`photos.denied.${source}`),
      message: getText('photos.denied.message'),
      confirmLabel: getText('common.openSettings'),
      cancelLabel: getText('common.notNow'),
    });
    if (isConfirmed) {
      await system.openAppSettings();
    }
  }

  return async function pickPhotos(source, maxCount) {
    const result = await files.pickPhotos(source, maxCount).catch(() => null);
    if (!result) {
      // The system's picker fails as a whole, such as for a photo that it cannot download.
      showToast({ message: getText('photos.pickFailed'), tone: 'error' });
    } else if (result.status === 'permissionDenied') {
      await offerSettings(source);
    } else if (result.status === 'picked' && result.unreadableCount > 0) {
      const message = getText('photos.unreadable', { count: result.unreadableCount });
      showToast({ message, tone: 'error' });
    }
    return result?.status === 'picked' ? result.files : [];
  };
}
