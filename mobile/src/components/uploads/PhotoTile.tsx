import { Image } from 'expo-image';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getText } from '../../locales';
import { useServices } from '../../services';
import { createStylesHook, radii, spacing } from '../../theme';
import { MediaImage } from '../MediaImage';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import type { FormFile } from './formFiles';
import { UploadProgress } from './UploadProgress';
import type { UploadState } from './useUploads';

interface PhotoTileProps {
  photo: FormFile;
  label: string;
  isCover: boolean;
  uploadState: UploadState;
  onOpenMenu: () => void;
  onRetry: () => void;
}

/** Fills its parent. */
export function PhotoTile(props: PhotoTileProps): ReactElement {
  const { photo, label, isCover, uploadState, onOpenMenu, onRetry } = props;
  const styles = useStyles();
  const { files } = useServices();
  const isUploaded = uploadState.status === 'uploaded';
  return (
    <View style={styles.tile}>
      <Touchable aria-label={label} onPress={onOpenMenu} style={StyleSheet.absoluteFill}>
        {'mediaKey' in photo ? (
          <MediaImage mediaKey={photo.mediaKey} size="card" style={styles.image} />
        ) : (
          <Image
            source={{ uri: files.getFileUri(photo.localFile) }}
            accessibilityLabel=""
            style={[styles.image, !isUploaded && styles.dimmed]}
          />
        )}
        <View style={styles.menuHint}>
          <Icon icon={Ellipsis} size={16} />
        </View>
      </Touchable>
      {isCover && isUploaded && <Tag label={getText('uploads.cover')} style={styles.cover} />}
      {uploadState.status === 'uploading' && (
        <UploadProgress progress={uploadState.progress} style={styles.progress} />
      )}
      {uploadState.status === 'failed' && (
        <IconButton
          icon={RotateCw}
          label={getText('uploads.retryPhoto', { photo: label })}
          fill="background"
          color="error"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
  image: { flex: 1 },
  dimmed: { opacity: 0.45 },
  menuHint: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  cover: { position: 'absolute', left: spacing.xs, bottom: spacing.xs, pointerEvents: 'none' },
  progress: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
}));
