import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { useSavedListings } from '../../api/savedListings';
import { ListingCardList } from '../../components/listings/ListingCardList';
import { Button } from '../../components/ui/Button';
import { EmptyView } from '../../components/ui/EmptyView';
import { NavigationBar } from '../../components/ui/NavigationBar';
import { Screen } from '../../components/ui/Screen';
import { translate } from '../../locales';
import type { ScreenProps } from '../../navigation/routes';

export function SavedListingsScreen({ navigation }: ScreenProps<'SavedListings'>): ReactElement {
  const savedListings = useSavedListings();
  return (
    <Screen header={<NavigationBar title={translate('saved.title')} />}>
      <ListingCardList
        query={savedListings}
        emptyView={
          <EmptyView
            icon={Heart}
            title={translate('saved.emptyTitle')}
            message={translate('saved.emptyMessage')}
          >
            <Button label={translate('saved.emptyAction')} onPress={navigation.goBack} />
          </EmptyView>
        }
      />
    </Screen>
  );
}
