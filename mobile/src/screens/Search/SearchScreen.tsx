import { useEffect, type ReactElement } from 'react';

import { listingKeys, useListingSearch } from '../../api/listings';
import { AccountButton } from '../../components/AccountButton';
import { ListingCardList } from '../../components/listings/ListingCardList';
import { FilterBar } from '../../components/search/FilterBar';
import { Screen } from '../../components/ui/Screen';
import { TitleBar } from '../../components/ui/TitleBar';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { setNewListings } from '../../stores/newListings';
import { useSearchFilters, useSearchSort } from '../../stores/searchFilters';
import { useShortlistTarget } from '../../stores/sharedSearch';
import { toSearchParameters } from '../../utils/searchFilters';
import { CityTitle } from './CityTitle';
import { NoResultsView } from './NoResultsView';
import { ResultsBar } from './ResultsBar';
import { SavedButton } from './SavedButton';
import { SearchResult } from './SearchResult';
import { ShortlistBar } from './ShortlistBar';

export function SearchScreen(): ReactElement {
  const matchId = useShortlistTarget((target) => target.matchId);
  const parameters = toSearchParameters(useSearchFilters(), useSearchSort());
  const results = useListingSearch(parameters);
  useRefetchOnFocus(listingKeys.all);
  // The marks must not outlive a sign-out.
  useEffect(() => () => setNewListings([]), []);
  return (
    <Screen
      header={
        <TitleBar title={<CityTitle />}>
          <SavedButton />
          <AccountButton />
        </TitleBar>
      }
    >
      {matchId !== null && <ShortlistBar matchId={matchId} />}
      <FilterBar />
      <ResultsBar parameters={parameters} resultsUpdatedAt={results.dataUpdatedAt} />
      {/* The key starts each new search at the top of the list. */}
      <ListingCardList
        key={JSON.stringify(parameters)}
        query={results}
        renderCard={(listing) => <SearchResult listing={listing} />}
        emptyView={<NoResultsView />}
      />
    </Screen>
  );
}
