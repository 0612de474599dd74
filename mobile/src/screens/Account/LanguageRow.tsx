import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { getText } from '../../locales';
import { LANGUAGES, type Language, type LanguagePreference } from '../../locales/languages';
import { usePreferences } from '../../stores/preferences';

export function LanguageRow(): ReactElement {
  const languages = Object.keys(LANGUAGES) as Language[];
  return (
    <ChoiceRow<LanguagePreference>
      icon={Languages}
      label={getText('account.language.label')}
      choices={[
        { value: 'system', label: getText('account.language.system') },
        ...languages.map((value) => ({ value, label: LANGUAGES[value].name })),
      ]}
      value={usePreferences((preferences) => preferences.language)}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
}
