import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { getText } from '../../locales';
import { useServices } from '../../services';
import { parseCalendarDate, toCalendarDate } from '../../utils/dates';
import { IconButton } from './IconButton';
import { Row, type RowProps } from './Row';

interface DateRowProps extends Pick<RowProps, 'label' | 'error' | 'hasSeparator'> {
  /** A calendar date such as `2027-09-01`, or null for none. */
  value: string | null;
  /** The earliest calendar date, and the one that an empty row starts with. */
  minimumDate: string;
  /** Shown while `value` is null. */
  placeholder: string;
  onChange: (value: string) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

export function DateRow({
  value,
  minimumDate,
  placeholder,
  onChange,
  onClear,
  ...rowProps
}: DateRowProps): ReactElement {
  const { DatePicker } = useServices();
  if (value === null) {
    return <Row {...rowProps} value={placeholder} onPress={() => onChange(minimumDate)} />;
  }
  return (
    <Row
      {...rowProps}
      trailing={
        <>
          <DatePicker
            accessibilityLabel={rowProps.label}
            mode="date"
            value={parseCalendarDate(value)}
            // A stored date before the minimum must stay displayable.
            minimumDate={parseCalendarDate(value < minimumDate ? value : minimumDate)}
            onChange={(date) => onChange(toCalendarDate(date))}
          />
          {onClear && (
            <IconButton
              icon={X}
              label={getText('common.clearField', { field: rowProps.label })}
              fill="background"
              color="foregroundMuted"
              onPress={onClear}
              style={{ marginHorizontal: -10 }}
            />
          )}
        </>
      }
    />
  );
}
