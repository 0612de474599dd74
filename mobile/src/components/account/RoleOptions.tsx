import KeyRound from 'lucide-react-native/icons/key-round';
import Search from 'lucide-react-native/icons/search';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { getText } from '../../locales';
import { ROLE_CHOICES, type AccountForm } from '../../utils/accountForm';
import { OptionRow } from '../ui/OptionRow';

const ROLE_ICONS = { seeker: Search, lister: KeyRound, both: UsersRound };

export function RoleOptions({ control }: Pick<AccountForm, 'control'>): ReactElement {
  const { field } = useController({ control, name: 'role' });
  return (
    <View role="radiogroup" aria-label={getText('onboarding.role.title')}>
      {ROLE_CHOICES.map((choice) => (
        <OptionRow
          key={choice}
          icon={ROLE_ICONS[choice]}
          label={getText(`account.roles.${choice}.label`)}
          description={getText(`account.roles.${choice}.description`)}
          isSelected={field.value === choice}
          onPress={() => field.onChange(choice)}
        />
      ))}
    </View>
  );
}
