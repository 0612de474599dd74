import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';

interface PhotoMenuProps {
  isOpen: boolean;
  index: number;
  photoCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function PhotoMenu(props: PhotoMenuProps): ReactElement {
  const { isOpen, index, photoCount, onMove, onRemove, onClose } = props;
  const actions: (SheetAction | false)[] = [
    index > 0 && { label: getText('uploads.makeCover'), icon: Star, onPress: () => onMove(0) },
    index > 1 && {
      label: getText('uploads.moveEarlier'),
      icon: ArrowLeft,
      onPress: () => onMove(index - 1),
    },
    index < photoCount - 1 && {
      label: getText('uploads.moveLater'),
      icon: ArrowRight,
      onPress: () => onMove(index + 1),
    },
    {
      label: getText('uploads.removePhoto'),
      icon: Trash2,
      isDestructive: true,
      onPress: onRemove,
    },
  ];
  return (
    <ActionSheet
      isOpen={isOpen}
      title={getText('photos.photoLabel', { position: index + 1, total: photoCount })}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
