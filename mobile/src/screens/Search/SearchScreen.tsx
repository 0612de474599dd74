import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { listingKeys, useListingSearch } from '../../api/listings';
import { AccountButton } from '../../components/AccountButton';
import { ListingCardList } from '../../components/listings/ListingCardList';
import { FilterBar } from '../../components/search/FilterBar';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TitleBar } from '../../components/ui/TitleBar';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { translate } from '../../locales';
import { useSearchFilters, useSearchSort } from '../../stores/searchFilters';
import { toSearchParameters } from '../../utils/searchFilters';
import { CityTitle } from './CityTitle';
import { NoResultsView } from './NoResultsView';
import { ResultsBar } from './ResultsBar';

export function SearchScreen(): ReactElement {
  const navigation = useNavigation();
  const parameters = toSearchParameters(useSearchFilters(), useSearchSort());
  const results = useListingSearch(parameters);
  useRefetchOnFocus(listingKeys.all);
  return (
    <Screen
      header={
        <TitleBar title={<CityTitle />}>
          <IconButton
            icon={Heart}
            label={translate('saved.title')}
            onPress={() => navigation.navigate('SavedListings')}
          />
          <AccountButton />
        </TitleBar>
      }
    >
      <FilterBar />
      <ResultsBar parameters={parameters} resultsUpdatedAt={results.dataUpdatedAt} />
      {/* The key starts each new search at the top of the list. */}
      <ListingCardList
        key={JSON.stringify(parameters)}
        query={results}
        emptyView={<NoResultsView />}
      />
    </Screen>
  );
}
