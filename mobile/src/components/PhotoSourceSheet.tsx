import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { getText } from '../locales';
import type { LocalFile, PhotoSource } from '../services/files';
import { ActionSheet, type SheetAction } from './ui/ActionSheet';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  maxCount: number;
  extraActions?: SheetAction[];
  /** Called with at least one file. */
  onPick: (files: LocalFile[]) => void;
  /** Picking lasts until the photos are resized, which can be seconds after the picker closes. */
  onPickingChange?: (isPicking: boolean) => void;
  onClose: () => void;
}

/** Lets the user choose between the camera and the library, and picks from there. */
export function PhotoSourceSheet({
  isOpen,
  maxCount,
  extraActions = [],
  onPick,
  onPickingChange,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const pickPhotos = usePhotoPicker();

  async function pickFrom(source: PhotoSource): Promise<void> {
    onPickingChange?.(true);
    const files = await pickPhotos(source, maxCount);
    onPickingChange?.(false);
    if (files.length > 0) {
      onPick(files);
    }
  }

  return (
    <ActionSheet
      isOpen={isOpen}
      title={getText('photos.addTitle', { count: maxCount })}
      actions={[
        { label: getText('photos.library'), icon: Images, onPress: () => pickFrom('library') },
        { label: getText('photos.camera'), icon: Camera, onPress: () => pickFrom('camera') },
        ...extraActions,
      ]}
      onClose={onClose}
    />
  );
}
