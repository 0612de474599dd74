import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { toCalendarDate } from '../../utils/dates';
import { getSearchCurrency, LISTING_TYPES, toggleType } from '../../utils/searchFilters';
import { Chip, ChipGroup } from '../ui/Chip';
import { ControlledTextField } from '../ui/ControlledTextField';
import { DateRow } from '../ui/DateRow';
import { FieldLabel } from '../ui/FieldLabel';
import { Row } from '../ui/Row';
import { SwitchRow } from '../ui/SwitchRow';
import type { FilterForm } from './filterForm';

interface FilterFieldsProps {
  form: FilterForm;
  onOpenList: (list: 'city' | 'university') => void;
}

export function FilterFields({ form: { control }, onOpenList }: FilterFieldsProps): ReactElement {
  const [city, university] = useWatch({ control, name: ['city', 'university'] });
  const currency = getSearchCurrency({ city, university }, useCurrentUser());
  const { field: types } = useController({ control, name: 'types' });
  const { field: furnished } = useController({ control, name: 'isFurnished' });
  const { field: bills } = useController({ control, name: 'areBillsIncluded' });
  return (
    <>
      <View style={styles.prices}>
        {(['priceMin', 'priceMax'] as const).map((name) => (
          <ControlledTextField
            key={name}
            control={control}
            name={name}
            label={getText(`filters.${name}`)}
            currency={currency}
            placeholder={getText('filters.any')}
            inputMode="decimal"
            style={styles.price}
          />
        ))}
      </View>
      <View style={styles.types}>
        <FieldLabel text={getText('filters.type')} />
        <ChipGroup>
          {LISTING_TYPES.map((type) => (
            <Chip
              key={type}
              role="checkbox"
              label={getText(`listing.type.${type}`)}
              isSelected={types.value.includes(type)}
              onPress={() => types.onChange(toggleType(types.value, type))}
            />
          ))}
        </ChipGroup>
      </View>
      <Row
        label={getText('catalogue.city.label')}
        value={city?.name ?? getText('search.allCities')}
        onPress={() => onOpenList('city')}
      />
      <Row
        label={getText('catalogue.university.label')}
        value={university?.shortName ?? getText('filters.any')}
        onPress={() => onOpenList('university')}
      />
      <StayRows control={control} />
      <SwitchRow
        label={getText('listing.furnished')}
        value={furnished.value}
        onChange={furnished.onChange}
      />
      <SwitchRow
        label={getText('listing.billsIncluded')}
        value={bills.value}
        hasSeparator={false}
        onChange={bills.onChange}
      />
    </>
  );
}

function StayRows({ control }: Pick<FilterForm, 'control'>): ReactElement {
  const { field: moveIn } = useController({ control, name: 'moveInDate' });
  const { field: moveOut, fieldState } = useController({ control, name: 'moveOutDate' });
  const today = toCalendarDate(new Date());
  return (
    <>
      <DateRow
        label={getText('filters.moveIn')}
        value={moveIn.value}
        minimumDate={today}
        placeholder={getText('filters.any')}
        onChange={moveIn.onChange}
        onClear={() => moveIn.onChange(null)}
      />
      <DateRow
        label={getText('filters.moveOut')}
        value={moveOut.value}
        minimumDate={moveIn.value ?? today}
        placeholder={getText('filters.any')}
        error={fieldState.error?.message}
        onChange={moveOut.onChange}
        onClear={() => moveOut.onChange(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', gap: spacing.sm },
  price: { flex: 1 },
  types: { gap: spacing.xxs, marginTop: spacing.md, marginBottom: spacing.xxs },
});
