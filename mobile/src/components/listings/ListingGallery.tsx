import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getText } from '../../locales';
import { createStylesHook, spacing } from '../../theme';
import { ImageViewer } from '../ImageViewer';
import { MediaImage } from '../MediaImage';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';

interface ListingGalleryProps {
  photoKeys: string[];
  /** Sets the size, and the corner radius if there is one. */
  style?: StyleProp<ViewStyle>;
}

/** Photos to swipe through. A press opens the full-screen viewer. */
export function ListingGallery({ photoKeys, style }: ListingGalleryProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const total = photoKeys.length;
  const { width, height } = size;
  return (
    <View style={[styles.gallery, style]} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {total === 0 && <Icon icon={ImageOff} size={36} color="foregroundMuted" />}
      <FlatList
        data={photoKeys}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setVisibleIndex(Math.round(nativeEvent.contentOffset.x / Math.max(width, 1)))
        }
        keyExtractor={(photoKey) => photoKey}
        renderItem={({ item: photoKey, index }) => (
          <Touchable
            aria-label={getText('photos.photoLabel', { position: index + 1, total })}
            onPress={() => setOpenIndex(index)}
          >
            <MediaImage mediaKey={photoKey} size="card" style={{ width, height }} />
          </Touchable>
        )}
        style={StyleSheet.absoluteFill}
      />
      {total > 1 && (
        <Tag
          label={getText('photos.position', { position: visibleIndex + 1, total })}
          style={styles.position}
        />
      )}
      <ImageViewer mediaKeys={photoKeys} openIndex={openIndex} onClose={() => setOpenIndex(null)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  gallery: {
    width: '100%',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inputBackground,
  },
  position: { position: 'absolute', right: spacing.md, bottom: spacing.md, pointerEvents: 'none' },
}));
