import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { PhotoSourceSheet } from '../PhotoSourceSheet';
import { FieldError } from '../ui/FieldError';
import { AddFileButton } from './AddFileButton';
import { deleteLocalFiles, getFormFileId, type FormFile } from './formFiles';
import { PhotoMenu } from './PhotoMenu';
import { PhotoTile } from './PhotoTile';
import { UploadFailure } from './UploadFailure';
import type { Uploads } from './useUploads';

interface PhotoGridProps {
  photos: FormFile[];
  maxCount: number;
  /** From `useUploads`, which the form calls so that uploads outlive this component. */
  uploads: Uploads;
  /** Landscape tiles come two to a row, and portrait tiles three. */
  orientation?: 'landscape' | 'portrait';
  error?: string;
  onChange: (photos: FormFile[]) => void;
}

/** The photos of a form, to add, reorder and remove. The first one is the cover. */
export function PhotoGrid(props: PhotoGridProps): ReactElement {
  const { photos, maxCount, uploads, orientation = 'landscape', error, onChange } = props;
  const { files } = useServices();
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  // The picked photos are appended to the list as it was, so it must not change meanwhile.
  const [isPicking, setIsPicking] = useState(false);
  const [menu, setMenu] = useState({ isOpen: false, index: 0 });
  const failures = photos.map(uploads.getState).filter((state) => state.status === 'failed');
  const selectedPhotos = photos.slice(menu.index, menu.index + 1);
  const otherPhotos = photos.filter((_photo, index) => index !== menu.index);
  const isEmpty = photos.length === 0;

  function moveSelectedPhoto(index: number): void {
    onChange([...otherPhotos.slice(0, index), ...selectedPhotos, ...otherPhotos.slice(index)]);
  }

  function removeSelectedPhoto(): void {
    onChange(otherPhotos);
    deleteLocalFiles(files, selectedPhotos);
  }

  return (
    <View style={styles.field}>
      {failures[0] && (
        <UploadFailure
          title={getText('uploads.photosFailed', { count: failures.length })}
          error={failures[0].error}
          onRetry={uploads.retryFailed}
        />
      )}
      <FieldError message={error} />
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={getFormFileId(photo)} style={[styles.cell, styles[orientation]]}>
            <PhotoTile
              photo={photo}
              label={getText('photos.photoLabel', { position: index + 1, total: photos.length })}
              isCover={index === 0}
              uploadState={uploads.getState(photo)}
              onOpenMenu={() => !isPicking && setMenu({ isOpen: true, index })}
              onRetry={uploads.retryFailed}
            />
          </View>
        ))}
        {photos.length < maxCount && (
          <View style={[styles.cell, isEmpty ? styles.fullWidth : styles[orientation]]}>
            <AddFileButton
              icon={ImagePlus}
              label={getText('photos.addTitle', { count: maxCount - photos.length })}
              hint={isEmpty ? getText('uploads.photoLimit', { limit: maxCount }) : undefined}
              isLoading={isPicking}
              onPress={() => setIsSourceOpen(true)}
              style={styles.addButton}
            />
          </View>
        )}
      </View>
      <PhotoSourceSheet
        isOpen={isSourceOpen}
        maxCount={maxCount - photos.length}
        onPick={(picked) => onChange([...photos, ...picked.map((localFile) => ({ localFile }))])}
        onPickingChange={setIsPicking}
        onClose={() => setIsSourceOpen(false)}
      />
      <PhotoMenu
        {...menu}
        photoCount={photos.length}
        onMove={moveSelectedPhoto}
        onRemove={removeSelectedPhoto}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { padding: spacing.xxs },
  landscape: { width: '50%', aspectRatio: 4 / 3 },
  portrait: { width: '33.33%', aspectRatio: 3 / 4 },
  fullWidth: { width: '100%', aspectRatio: 3 / 2 },
  addButton: { flex: 1 },
});
