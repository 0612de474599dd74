import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { getText } from '../../locales';
import { setSearchFilters, useSearchFilters } from '../../stores/searchFilters';
import { sizes, spacing } from '../../theme';
import { formatPriceRange } from '../../utils/listingText';
import {
  changeUniversity,
  countActiveFilters,
  getSearchCurrency,
  LISTING_TYPES,
  toggleType,
} from '../../utils/searchFilters';
import { Chip } from '../ui/Chip';
import { FilterSheet } from './FilterSheet';

/** The chip that opens the filter sheet, and one-tap chips for the common filters. */
export function FilterBar(): ReactElement {
  const user = useCurrentUser();
  const filters = useSearchFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = countActiveFilters(filters);
  const priceRange = formatPriceRange(filters, getSearchCurrency(filters, user));
  const isInOwnCity = user.university?.city.id === filters.city?.id;
  const university = filters.university ?? (isInOwnCity ? user.university : null);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon={SlidersHorizontal}
          label={
            activeCount > 0
              ? getText('filters.titleWithCount', { count: activeCount })
              : getText('filters.title')
          }
          isSelected={activeCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        {university && (
          <Chip
            role="checkbox"
            label={university.shortName}
            isSelected={filters.university !== null}
            onPress={() =>
              setSearchFilters(changeUniversity(filters, filters.university ? null : university))
            }
          />
        )}
        <Chip
          label={priceRange ?? getText('filters.rent')}
          isSelected={priceRange !== null}
          onPress={() => setIsSheetOpen(true)}
        />
        {LISTING_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={getText(`listing.type.${type}`)}
            isSelected={filters.types.includes(type)}
            onPress={() => setSearchFilters({ ...filters, types: toggleType(filters.types, type) })}
          />
        ))}
      </ScrollView>
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.xs, paddingHorizontal: sizes.sideInset },
});
