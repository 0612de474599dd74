import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '../../api/types';
import { CityRow } from '../../components/catalogue/CityRow';
import { PinMap } from '../../components/PinMap';
import { ControlledSwitchRow } from '../../components/ui/ControlledSwitchRow';
import { TextField } from '../../components/ui/TextField';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import { toCoordinate } from '../../utils/mapRegions';
import { AddressMatches, LookupStatus } from './AddressLookupViews';
import type { EditorStepProps } from './listingForm';
import { UniversityChoice } from './UniversityChoice';
import { useAddressLookup } from './useAddressLookup';
import { useListingField } from './useListingField';

export function AddressStep({ form }: EditorStepProps): ReactElement {
  const city = useListingField(form, 'city');
  const address = useListingField(form, 'address');
  const pin = useListingField(form, 'pin');
  const lookup = useAddressLookup({
    cityId: city.value?.id,
    address: address.value,
    hasPin: pin.value !== null,
    onFind: pin.onChange,
  });

  function changeCity(selectedCity: Schema<'City'>): void {
    if (selectedCity.id !== city.value?.id) {
      city.onChange(selectedCity);
      form.setValue('pin', null);
      form.setValue('universityIds', []);
      form.setValue('hasChosenUniversities', false);
      lookup.start();
    }
  }

  function changeAddress(text: string): void {
    address.onChange(text);
    lookup.start();
    // A geocoded pin belongs to the previous text. One that the lister placed stays.
    if (pin.value?.placeRef) {
      form.setValue('pin', null);
    }
  }

  return (
    <>
      <View style={styles.address}>
        <CityRow city={city.value} error={city.error} onChange={changeCity} />
        <TextField
          label={getText('editor.address.label')}
          value={address.value}
          error={address.error}
          onChangeText={changeAddress}
          autoComplete="street-address"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {city.value && (
          <>
            {!address.error && (
              <LookupStatus status={lookup.status} hasPin={pin.value !== null} error={pin.error} />
            )}
            <PinMap
              label={getText('editor.address.map')}
              key={city.value.id}
              pin={pin.value}
              cityCenter={toCoordinate(city.value)}
              onMove={(coordinate) => {
                lookup.stop();
                pin.onChange({ ...coordinate, placeRef: null });
              }}
            />
            <AddressMatches results={lookup.results} pin={pin.value} onSelect={pin.onChange} />
          </>
        )}
      </View>
      {city.value && <UniversityChoice form={form} city={city.value} pin={pin.value} />}
      <ControlledSwitchRow
        control={form.control}
        name="exactAddressAfterReply"
        label={getText('editor.address.afterReply')}
        description={getText('editor.address.afterReplyHint')}
        hasSeparator={false}
      />
    </>
  );
}

const styles = StyleSheet.create({ address: { gap: spacing.sm, marginTop: -spacing.sm } });
