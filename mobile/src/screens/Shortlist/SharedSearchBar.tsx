import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import type { Schema } from '../../api/types';
import { ActionBar } from '../../components/ui/ActionBar';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { startSharedSearch } from '../../stores/sharedSearch';
import { formatMoney } from '../../utils/money';
import { NO_FILTERS } from '../../utils/searchFilters';

interface SharedSearchBarProps {
  matchId: string;
  shortlist: Schema<'Shortlist'>;
}

export function SharedSearchBar({ matchId, shortlist }: SharedSearchBarProps): ReactElement {
  const navigation = useNavigation();
  const { searchCity: city, combinedBudget: priceMax } = shortlist;

  function openSharedSearch(): void {
    startSharedSearch(matchId, { ...NO_FILTERS, city, priceMax, types: ['flat'] });
    navigation.navigate('Tabs', { screen: 'Search' }, { pop: true });
  }

  return (
    <ActionBar hasSeparator>
      <Text variant="caption" color="foregroundMuted" align="center">
        {city && priceMax !== null
          ? getText('shortlist.budget', { amount: formatMoney(priceMax, city.currency) })
          : getText('shortlist.noBudget')}
      </Text>
      <Button icon={Search} label={getText('shortlist.find')} onPress={openSharedSearch} />
    </ActionBar>
  );
}
