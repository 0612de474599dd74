import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SwitchRow } from './SwitchRow';

interface ControlledSwitchRowProps<Values extends FieldValues, Output> extends Omit<
  ComponentProps<typeof SwitchRow>,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
}

/** A `SwitchRow` whose value comes from react-hook-form. */
export function ControlledSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: ControlledSwitchRowProps<Values, Output>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow value={value} onChange={onChange} {...rowProps} />;
}
