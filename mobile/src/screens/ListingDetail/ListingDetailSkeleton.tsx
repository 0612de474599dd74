import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/ui/IconButton';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { getText } from '../../locales';
import { contentColumn, createStylesHook, radii, sizes, spacing } from '../../theme';
import { GALLERY_ASPECT_RATIO } from './ListingDetail';

/** Has the layout of `ListingDetail`, so that nothing moves when the listing arrives. */
export function ListingDetailSkeleton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + spacing.xs;
  return (
    <View style={styles.screen}>
      <View style={styles.column}>
        <IconButton
          icon={ChevronLeft}
          label={getText('common.back')}
          fill="background"
          onPress={navigation.goBack}
          style={[styles.backButton, { top }]}
        />
        <Skeleton>
          <SkeletonBlock aspectRatio={GALLERY_ASPECT_RATIO} borderRadius={0} />
          <View style={styles.facts}>
            <SkeletonBlock width="80%" height={26} />
            <SkeletonBlock width="60%" />
            <SkeletonBlock height={64} borderRadius={radii.field} />
            <SkeletonBlock />
            <SkeletonBlock width="70%" />
          </View>
        </Skeleton>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...contentColumn, flex: 1 },
  backButton: { position: 'absolute', zIndex: 1, left: spacing.md },
  facts: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: sizes.sideInset },
}));
