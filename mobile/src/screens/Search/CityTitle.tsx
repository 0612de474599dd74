import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Schema } from '../../api/types';
import { CitySearch } from '../../components/catalogue/CitySearch';
import { Icon } from '../../components/ui/Icon';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import { Touchable } from '../../components/ui/Touchable';
import { getText } from '../../locales';
import { setSearchFilters, useSearchFilters } from '../../stores/searchFilters';
import { sizes, spacing } from '../../theme';
import { changeCity } from '../../utils/searchFilters';

/** The searched city as the screen's title. A press changes it. */
export function CityTitle(): ReactElement {
  const filters = useSearchFilters();
  const [isOpen, setIsOpen] = useState(false);
  const allCities = getText('search.allCities');
  const cityName = filters.city?.name ?? allCities;

  function selectCity(city: Schema<'City'> | null): void {
    setIsOpen(false);
    setSearchFilters(changeCity(filters, city));
  }

  return (
    <>
      <Touchable
        aria-label={getText('search.changeCity', { city: cityName })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
          style={styles.name}
        >
          {cityName}
        </Text>
        <Icon icon={ChevronDown} size={20} color="foregroundMuted" />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={getText('catalogue.city.label')}
        headerAction={<TextButton label={allCities} onPress={() => selectCity(null)} />}
        isFullHeight
        onClose={() => setIsOpen(false)}
      >
        <CitySearch onSelect={selectCity} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
  name: { flexShrink: 1 },
});
