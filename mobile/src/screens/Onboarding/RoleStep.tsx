import KeyRound from 'lucide-react-native/icons/key-round';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Introduction } from '../../components/ui/Introduction';
import { OptionRow } from '../../components/ui/OptionRow';
import { translate } from '../../locales';
import { ROLE_CHOICES } from '../../utils/roles';
import type { OnboardingStepProps } from './onboardingForm';

const ROLE_ICONS = { seeker: Search, lister: KeyRound, both: UsersRound };

export function RoleStep({ form }: OnboardingStepProps): ReactElement {
  const { field } = useController({ control: form.control, name: 'role' });
  const title = translate('onboarding.role.title');
  return (
    <>
      <Introduction title={title} message={translate('onboarding.role.message')} />
      <View role="radiogroup" aria-label={title}>
        {ROLE_CHOICES.map((choice) => (
          <OptionRow
            key={choice}
            icon={ROLE_ICONS[choice]}
            label={translate(`account.roles.${choice}.label`)}
            description={translate(`account.roles.${choice}.description`)}
            isSelected={field.value === choice}
            onPress={() => field.onChange(choice)}
          />
        ))}
      </View>
    </>
  );
}
