import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';

import { buildMediaSource } from '../api/media';
import type { Schema } from '../api/types';
import { useSessionStore } from '../stores/session';
import { useColors } from '../theme';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  mediaKey: string;
  size: Schema<'ImageSize'>;
}

/** An uploaded image. It is decorative unless it has an `accessibilityLabel`. */
export function MediaImage({
  mediaKey,
  size,
  style,
  ...imageProps
}: MediaImageProps): ReactElement {
  const token = useSessionStore((state) => state.session?.token);
  const backgroundColor = useColors().inputBackground;
  const source = useMemo(() => buildMediaSource(mediaKey, size, token), [mediaKey, size, token]);
  return (
    <Image
      source={source}
      recyclingKey={mediaKey}
      accessibilityLabel=""
      accessible={Boolean(imageProps.accessibilityLabel)}
      contentFit="cover"
      cachePolicy="memory-disk"
      transition={150}
      style={[{ backgroundColor }, style]}
      {...imageProps}
    />
  );
}
