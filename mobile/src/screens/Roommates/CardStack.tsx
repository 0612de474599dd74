import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { IconButton } from '../../components/ui/IconButton';
import { getText } from '../../locales';
import { sizes, spacing } from '../../theme';
import { SwipeCard, type SwipeCardHandle } from './SwipeCard';
import type { DeckState } from './useDeck';
import { useDeckLayout } from './useDeckLayout';

/** The cards under the top one are mounted so that their photos load. */
const MOUNTED_CARD_COUNT = 3;

export function CardStack({ deck }: { deck: DeckState }): ReactElement {
  const navigation = useNavigation();
  const { paddingBottom, gap, mainDiameter } = useDeckLayout();
  const topCard = useRef<SwipeCardHandle>(null);
  const [topProfile] = deck.cards;

  function openProfile(profile: Schema<'RoommateProfile'>): void {
    navigation.navigate('RoommateProfile', { userId: profile.user.id, profile, canSwipe: true });
  }

  function renderCard(profile: Schema<'RoommateProfile'>): ReactElement {
    const userId = profile.user.id;
    const returned = deck.returnedCard?.userId === userId ? deck.returnedCard : null;
    return (
      <SwipeCard
        // A new key mounts the card again, even if it left and returned within one render.
        key={`${userId}/${returned?.sequence}`}
        ref={profile === topProfile ? topCard : undefined}
        profile={profile}
        isTop={profile === topProfile}
        entrySide={returned ? (returned.wasLiked ? 1 : -1) : 0}
        onSwipe={(liked) => deck.submitSwipe(userId, liked)}
        onOpen={() => openProfile(profile)}
      />
    );
  }

  return (
    <View style={[styles.deck, { paddingBottom, gap }]}>
      <View style={styles.cards}>
        {deck.cards.slice(0, MOUNTED_CARD_COUNT).reverse().map(renderCard)}
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={Undo}
          label={getText('deck.undo')}
          disabled={!deck.query.data?.allowance?.canUndo || deck.isUndoing}
          onPress={deck.undoPass}
        />
        <IconButton
          icon={X}
          label={getText('deck.pass')}
          diameter={mainDiameter}
          onPress={() => topCard.current?.swipeAway(false)}
        />
        <IconButton
          icon={Check}
          label={getText('deck.like')}
          fill="brand"
          diameter={mainDiameter}
          onPress={() => topCard.current?.swipeAway(true)}
        />
        <IconButton
          icon={Info}
          label={getText('deck.openProfile')}
          onPress={() => topProfile && openProfile(topProfile)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  deck: { flex: 1, paddingTop: spacing.xxs },
  cards: { flex: 1, zIndex: 1, marginHorizontal: sizes.sideInset },
  buttons: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.lg },
});
