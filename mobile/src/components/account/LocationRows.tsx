import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useCurrentUser } from '../../api/currentUser';
import type { AccountForm } from '../../utils/accountForm';
import { CityRow } from '../catalogue/CityRow';
import { UniversityRow } from '../catalogue/UniversityRow';

/** The university, which a lister does not need, and the city, which choosing a university fills in. */
export function LocationRows({ control }: Pick<AccountForm, 'control'>): ReactElement {
  const savedUniversity = useCurrentUser().university;
  const role = useWatch({ control, name: 'role' });
  const university = useController({ control, name: 'university' });
  const city = useController({ control, name: 'city' });
  return (
    <View>
      {role !== 'lister' && (
        <UniversityRow
          icon={GraduationCap}
          university={university.field.value}
          onChange={(selectedUniversity) => {
            university.field.onChange(selectedUniversity);
            city.field.onChange(selectedUniversity.city);
          }}
          onRequest={(requestedCity) => {
            university.field.onChange(savedUniversity);
            city.field.onChange(requestedCity);
          }}
        />
      )}
      <CityRow
        icon={MapPin}
        city={city.field.value}
        error={city.fieldState.error?.message}
        onChange={city.field.onChange}
      />
    </View>
  );
}
