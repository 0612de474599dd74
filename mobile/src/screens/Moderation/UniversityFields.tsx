import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CityRow } from '../../components/catalogue/CityRow';
import { PinMap } from '../../components/PinMap';
import { ControlledTextField } from '../../components/ui/ControlledTextField';
import { FieldLabel } from '../../components/ui/FieldLabel';
import { getText } from '../../locales';
import { spacing } from '../../theme';
import type { UniversityForm } from './universityForm';

export function UniversityFields({ control }: Pick<UniversityForm, 'control'>): ReactElement {
  const { field: city } = useController({ control, name: 'city' });
  const campus = useController({ control, name: 'campus' });
  return (
    <View style={styles.fields}>
      <ControlledTextField
        control={control}
        name="name"
        label={getText('universityReview.name')}
        autoCapitalize="words"
      />
      <ControlledTextField
        control={control}
        name="emailDomains"
        label={getText('universityReview.domains')}
        hint={getText('universityReview.domainsHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <CityRow icon={MapPin} city={city.value} onChange={city.onChange} />
      <View style={styles.campus}>
        <FieldLabel text={getText('universityReview.campus')} />
        <PinMap
          key={city.value.id}
          label={getText('universityReview.map')}
          pin={campus.field.value ?? null}
          cityCenter={{ latitude: city.value.lat, longitude: city.value.lng }}
          onMove={campus.field.onChange}
        />
      </View>
      <ControlledTextField
        control={control}
        name="shortName"
        label={getText('universityReview.shortName')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  campus: { gap: spacing.xs },
});
