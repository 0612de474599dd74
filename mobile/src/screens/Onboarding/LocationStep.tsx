import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { CityRow } from '../../components/catalogue/CityRow';
import { UniversityRow } from '../../components/catalogue/UniversityRow';
import { Introduction } from '../../components/ui/Introduction';
import { translate } from '../../locales';
import type { OnboardingStepProps } from './onboardingForm';

export function LocationStep({ form: { control } }: OnboardingStepProps): ReactElement {
  const audience = useWatch({ control, name: 'role' }) === 'lister' ? 'lister' : 'seeker';
  const university = useController({ control, name: 'university' });
  const city = useController({ control, name: 'city' });
  return (
    <>
      <Introduction
        title={translate(`onboarding.location.${audience}Title`)}
        message={translate(`onboarding.location.${audience}Message`)}
      />
      <View>
        {audience === 'seeker' && (
          <UniversityRow
            icon={GraduationCap}
            university={university.field.value}
            onChange={(selectedUniversity) => {
              university.field.onChange(selectedUniversity);
              city.field.onChange(selectedUniversity.city);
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
    </>
  );
}
