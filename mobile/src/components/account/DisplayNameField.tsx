import type { ReactElement } from 'react';

import { getText } from '../../locales';
import type { AccountForm } from '../../utils/accountForm';
import { ControlledTextField } from '../ui/ControlledTextField';
import type { TextFieldProps } from '../ui/TextField';

type DisplayNameFieldProps = Pick<AccountForm, 'control'> &
  Pick<TextFieldProps, 'hint' | 'autoFocus' | 'onSubmitEditing'>;

export function DisplayNameField(fieldProps: DisplayNameFieldProps): ReactElement {
  return (
    <ControlledTextField
      {...fieldProps}
      name="displayName"
      label={getText('onboarding.name.label')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
