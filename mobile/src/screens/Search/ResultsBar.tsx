import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListingCount } from '../../api/listings';
import { ChoiceSheet } from '../../components/ui/ChoiceSheet';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { Touchable } from '../../components/ui/Touchable';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { getText } from '../../locales';
import { setSearchSort, useSearchSort } from '../../stores/searchFilters';
import { sizes, spacing } from '../../theme';
import type { SearchParameters } from '../../utils/searchFilters';
import { SaveSearchButton } from './SaveSearchButton';

const SORTS = ['nearest', 'cheapest', 'newest'] as const;

interface ResultsBarProps {
  parameters: SearchParameters;
  /** When the list was last fetched. An older count is fetched again, so that the two agree. */
  resultsUpdatedAt: number;
}

/** The number of results with their sort, and the way to the map. */
export function ResultsBar({ parameters, resultsUpdatedAt }: ResultsBarProps): ReactElement {
  const sort = useSearchSort();
  const { data: count, refetch: refetchCount } = useListingCount(parameters);
  const [isSortOpen, setIsSortOpen] = useState(false);

  useEffect(() => {
    void refetchCount({ cancelRefetch: false });
  }, [resultsUpdatedAt, refetchCount]);

  return (
    <View style={styles.bar}>
      <Touchable
        accessibilityHint={getText('search.sort.title')}
        onPress={() => setIsSortOpen(true)}
        style={styles.sortButton}
      >
        <Text variant="caption" color="foregroundMuted" style={styles.summary}>
          {count === undefined
            ? getText(`search.sort.${sort}.label`)
            : getText(`search.sort.${sort}.summary`, { count })}
        </Text>
        <Icon icon={ChevronDown} size={16} color="foregroundMuted" />
      </Touchable>
      {count !== 0 && <SaveSearchButton isCompact />}
      <MapButton />
      <ChoiceSheet
        isOpen={isSortOpen}
        title={getText('search.sort.title')}
        choices={SORTS.map((value) => ({ value, label: getText(`search.sort.${value}.label`) }))}
        value={sort}
        onChange={setSearchSort}
        onClose={() => setIsSortOpen(false)}
      />
    </View>
  );
}

/** Leaves its label to screen readers in a compact window, so that the sort fits on one line. */
function MapButton(): ReactElement {
  const navigation = useNavigation();
  const buttonProps = {
    icon: MapIcon,
    label: getText('map.title'),
    onPress: () => navigation.navigate('ListingMap'),
  };
  return useIsCompactWindow() ? (
    <IconButton {...buttonProps} fill="background" color="brand" style={styles.mapIcon} />
  ) : (
    <TextButton {...buttonProps} style={styles.mapLabel} />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: sizes.sideInset,
  },
  sortButton: {
    flexShrink: 1,
    marginRight: 'auto',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  summary: { flexShrink: 1 },
  mapIcon: { marginRight: -10 },
  mapLabel: { marginLeft: spacing.xxs },
});
