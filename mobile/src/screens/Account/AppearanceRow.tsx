import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { getText } from '../../locales';
import { usePreferences } from '../../stores/preferences';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceRow(): ReactElement {
  return (
    <ChoiceRow
      icon={SunMoon}
      label={getText('account.appearance.label')}
      choices={APPEARANCES.map((value) => ({
        value,
        label: getText(`account.appearance.${value}`),
      }))}
      value={usePreferences((preferences) => preferences.appearance)}
      onChange={(appearance) => usePreferences.setState({ appearance })}
    />
  );
}
