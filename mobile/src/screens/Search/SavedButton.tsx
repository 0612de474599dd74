import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSavedSearches } from '../../api/savedSearches';
import { CountBadge } from '../../components/ui/CountBadge';
import { IconButton } from '../../components/ui/IconButton';
import { getText } from '../../locales';
import { joinFacts } from '../../utils/text';

/** The heart, with the number of new matches. While there are any, it opens the saved searches. */
export function SavedButton(): ReactElement {
  const navigation = useNavigation();
  const { data: searches = [] } = useSavedSearches();
  const count = new Set(searches.flatMap((search) => search.newListingIds)).size;
  const section = count > 0 ? 'searches' : 'places';
  return (
    <View>
      <IconButton
        icon={Heart}
        label={joinFacts([
          getText('saved.title'),
          count > 0 && getText('savedSearches.newCount', { count }),
        ])}
        onPress={() => navigation.navigate('SavedListings', { section })}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
