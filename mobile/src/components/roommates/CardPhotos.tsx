import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { getText } from '../../locales';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { MediaImage } from '../MediaImage';
import { Tag } from '../ui/Tag';
import { getFormFileId, type FormFile } from '../uploads/formFiles';

export const MAX_TAP_DISTANCE = 10;

/** A tap on the left third shows the previous photo, and elsewhere the next. */
export function CardPhotos({ photos }: { photos: FormFile[] }): ReactElement {
  const [index, setIndex] = useState(0);
  const [width, setWidth] = useState(0);
  const total = photos.length;
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (event) => setIndex((index + (event.x < width / 3 ? total - 1 : 1)) % total),
  });
  // The next photo loads underneath the visible one.
  const mountedPhotos = photos.slice(index, index + 2).reverse();
  return (
    <GestureDetector gesture={tap}>
      <View
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      >
        {mountedPhotos.map((photo) => (
          <CardPhoto key={getFormFileId(photo)} photo={photo} />
        ))}
        {total > 1 && (
          <Tag
            label={getText('photos.position', { position: index + 1, total })}
            style={styles.position}
          />
        )}
      </View>
    </GestureDetector>
  );
}

function CardPhoto({ photo }: { photo: FormFile }): ReactElement {
  const { files } = useServices();
  // Faces are mostly in the upper half, which a short card must not crop away.
  const imageProps = { contentPosition: { top: '30%', left: '50%' }, style: styles.photo } as const;
  return 'mediaKey' in photo ? (
    <MediaImage mediaKey={photo.mediaKey} size="card" {...imageProps} />
  ) : (
    <Image
      source={{ uri: files.getFileUri(photo.localFile) }}
      accessibilityLabel=""
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  position: { position: 'absolute', top: 14, left: spacing.sm + 2 },
});
