import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getText } from '../locales';
import { darkColors, spacing, ThemeContext } from '../theme';
import { MediaImage } from './MediaImage';
import { IconButton } from './ui/IconButton';
import { ModalLayer } from './ui/ModalLayer';
import { Text } from './ui/Text';
import { ZoomableView } from './ui/ZoomableView';

const VIEWER_THEME = { colorScheme: 'dark', colors: darkColors } as const;

interface ImageViewerProps {
  mediaKeys: string[];
  /** The image to start on, or null while the viewer is closed. */
  openIndex: number | null;
  /** Keeps the images out of the phone's disk cache. */
  isConfidential?: boolean;
  onClose: () => void;
}

/** Shows images on the full screen, with zoom. */
export function ImageViewer(props: ImageViewerProps): ReactElement {
  const { openIndex, onClose } = props;
  return (
    <ModalLayer isOpen={openIndex !== null} label={getText('photos.viewer')} onClose={onClose}>
      <ThemeContext value={VIEWER_THEME}>
        <ViewerContent {...props} />
      </ThemeContext>
    </ModalLayer>
  );
}

function ViewerContent({
  mediaKeys,
  openIndex,
  isConfidential,
  onClose,
}: ImageViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(openIndex ?? 0);
  const [isZoomed, setIsZoomed] = useState(false);
  const mediaKey = mediaKeys[index];
  const position = { position: index + 1, total: mediaKeys.length };

  function moveBy(step: number): void {
    setIndex(Math.min(Math.max(index + step, 0), mediaKeys.length - 1));
    setIsZoomed(false);
  }

  return (
    <View style={styles.viewer}>
      <StatusBar style="light" />
      <ZoomableView key={index} isZoomed={isZoomed} onZoomChange={setIsZoomed} onSwipe={moveBy}>
        {mediaKey && (
          <MediaImage
            mediaKey={mediaKey}
            size="full"
            cachePolicy={isConfidential ? 'memory' : 'memory-disk'}
            contentFit="contain"
            allowDownscaling={false}
            accessibilityLabel={getText('photos.photoLabel', position)}
            style={styles.image}
          />
        )}
      </ZoomableView>
      <View style={[styles.bar, { top: insets.top + spacing.xs }]}>
        <IconButton icon={X} label={getText('common.close')} onPress={onClose} />
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={getText(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </View>
      {mediaKeys.length > 1 && (
        <View style={[styles.bar, { bottom: insets.bottom + spacing.md }]}>
          <IconButton
            icon={ChevronLeft}
            label={getText('photos.previous')}
            disabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <Text variant="secondaryStrong">{getText('photos.position', position)}</Text>
          <IconButton
            icon={ChevronRight}
            label={getText('photos.next')}
            disabled={index === mediaKeys.length - 1}
            onPress={() => moveBy(1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  image: { flex: 1, backgroundColor: darkColors.background },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
