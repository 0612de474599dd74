import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateRow } from '../../components/ui/DateRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { getText } from '../../locales';
import { parseCalendarDate, toCalendarDate } from '../../utils/dates';
import type { EditorStepProps } from './listingForm';
import { useListingField } from './useListingField';

const SEMESTER_MONTHS = 6;

function calculateSemesterEnd(start: string): string {
  return toCalendarDate(addDays(addMonths(parseCalendarDate(start), SEMESTER_MONTHS), -1));
}

export function DatesStep({ form }: EditorStepProps): ReactElement {
  const start = useListingField(form, 'availableFrom', 'availableUntil');
  const end = useListingField(form, 'availableUntil');
  const today = toCalendarDate(new Date());
  const earliestEnd = start.value > today ? start.value : today;
  const hasEnd = end.value !== null;
  return (
    <>
      <Text color="foregroundMuted">{getText('editor.dates.message')}</Text>
      <View>
        <DateRow
          {...start}
          label={getText('editor.dates.from')}
          placeholder={getText('catalogue.choose')}
          minimumDate={today}
        />
        <SwitchRow
          label={getText('editor.dates.hasEnd')}
          description={getText('editor.dates.hasEndHint')}
          value={hasEnd}
          hasSeparator={hasEnd}
          onChange={(isOn) => end.onChange(isOn ? calculateSemesterEnd(earliestEnd) : null)}
        />
        {hasEnd && (
          <DateRow
            {...end}
            label={getText('editor.dates.until')}
            placeholder={getText('catalogue.choose')}
            minimumDate={earliestEnd}
            hasSeparator={false}
          />
        )}
      </View>
    </>
  );
}
