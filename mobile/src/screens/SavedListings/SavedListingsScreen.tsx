import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSavedListings } from '../../api/savedListings';
import { ListingCardList } from '../../components/listings/ListingCardList';
import { Button } from '../../components/ui/Button';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Screen } from '../../components/ui/Screen';
import { getText } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';
import { sizes, spacing } from '../../theme';
import { SavedSearchList } from './SavedSearchList';

const SECTIONS = ['places', 'searches'] as const;

export function SavedListingsScreen({
  route,
  navigation,
}: ScreenProps<'SavedListings'>): ReactElement {
  const isSearchSection = route.params.section === 'searches';
  const title = getText(isSearchSection ? 'savedSearches.title' : 'saved.title');
  return (
    <Screen header={<NavigationBar title={title} />}>
      <View role="radiogroup" style={styles.sections}>
        <ChipGroup>
          {SECTIONS.map((section) => (
            <Chip
              key={section}
              role="radio"
              label={getText(`savedSearches.sections.${section}`)}
              isSelected={section === route.params.section}
              onPress={() => navigation.setParams({ section })}
            />
          ))}
        </ChipGroup>
      </View>
      {isSearchSection ? (
        <SavedSearchList onBrowse={navigation.goBack} />
      ) : (
        <SavedListingList onBrowse={navigation.goBack} />
      )}
    </Screen>
  );
}

function SavedListingList({ onBrowse }: { onBrowse: () => void }): ReactElement {
  return (
    <ListingCardList
      query={useSavedListings()}
      emptyView={
        <EmptyView
          icon={Heart}
          title={getText('saved.emptyTitle')}
          message={getText('saved.emptyMessage')}
        >
          <Button label={getText('saved.emptyAction')} onPress={onBrowse} />
        </EmptyView>
      }
    />
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: sizes.sideInset, paddingBottom: spacing.xs },
});
