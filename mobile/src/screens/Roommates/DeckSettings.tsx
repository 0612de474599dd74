import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { useDeckFilter } from '../../stores/deckFilter';
import { sizes } from '../../theme';

interface DeckSettingsProps {
  /** False while the deck loads. An open sheet stays, because its switch starts a load. */
  hasButton: boolean;
  isOnPhoto: boolean;
}

/** The button in the deck's corner, and its sheet. The button is filled while a filter is on. */
export function DeckSettings({ hasButton, isOnPhoto }: DeckSettingsProps): ReactElement {
  const navigation = useNavigation();
  const { city, university } = useCurrentUser();
  const isNearbyOnly = useDeckFilter((filter) => filter.isNearbyOnly);
  const [isOpen, setIsOpen] = useState(false);
  const plainFill = isOnPhoto ? 'background' : 'inputBackground';

  function openEditor(): void {
    setIsOpen(false);
    navigation.navigate('RoommateProfileEditor');
  }

  return (
    <>
      {hasButton && (
        <IconButton
          icon={SlidersHorizontal}
          label={getText('deck.settings')}
          fill={isNearbyOnly ? 'brand' : plainFill}
          onPress={() => setIsOpen(true)}
          style={isOnPhoto ? styles.onPhoto : styles.belowAvatar}
        />
      )}
      <Sheet
        isOpen={isOpen}
        title={getText('deck.settings')}
        headerAction={
          <TextButton label={getText('common.done')} onPress={() => setIsOpen(false)} />
        }
        onClose={() => setIsOpen(false)}
      >
        <SwitchRow
          icon={MapPin}
          label={getText('deck.nearby.label')}
          description={getText('deck.nearby.description', {
            city: (city ?? university?.city)?.name ?? '',
          })}
          value={isNearbyOnly}
          onChange={(value) => useDeckFilter.setState({ isNearbyOnly: value })}
        />
        <Row
          icon={UserRoundPen}
          label={getText('profileEditor.open')}
          hasSeparator={false}
          onPress={openEditor}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  onPhoto: { position: 'absolute', top: 14, right: sizes.sideInset + 10 },
  belowAvatar: { position: 'absolute', top: 4, right: sizes.sideInset },
});
