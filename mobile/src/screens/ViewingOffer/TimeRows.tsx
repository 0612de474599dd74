import { set } from 'date-fns/set';
import { startOfToday } from 'date-fns/startOfToday';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, useFieldArray, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldLabel } from '../../components/ui/FieldLabel';
import { IconButton } from '../../components/ui/IconButton';
import { TextButton } from '../../components/ui/TextButton';
import { getText } from '../../locales';
import { useServices } from '../../services';
import { createStylesHook, sizes, spacing } from '../../theme';
import { MAX_TIME_COUNT, suggestTime, type OfferValues } from './offerForm';

export function TimeRows({ control }: { control: Control<OfferValues> }): ReactElement {
  const styles = useStyles();
  const { fields, append, remove } = useFieldArray({ control, name: 'times' });
  const lastTime = useWatch({ control, name: 'times' }).at(-1)?.startsAt;
  return (
    <View>
      <FieldLabel text={getText('viewingOffer.timesLabel')} />
      {fields.map(({ id }, index) => (
        <TimeRow
          key={id}
          control={control}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_TIME_COUNT && (
        <TextButton
          icon={Plus}
          label={getText('viewingOffer.addTime')}
          onPress={() => append({ startsAt: suggestTime(lastTime) }, { shouldFocus: false })}
          style={styles.add}
        />
      )}
    </View>
  );
}

interface TimeRowProps {
  control: Control<OfferValues>;
  index: number;
  onRemove?: () => void;
}

function TimeRow({ control, index, onRemove }: TimeRowProps): ReactElement {
  const styles = useStyles();
  const { DatePicker } = useServices();
  const { value, onChange } = useController({ control, name: `times.${index}.startsAt` }).field;
  const number = index + 1;

  // A picker may reset the part that it does not show, so each part is taken from its own picker.
  function combineParts(day: Date, time: Date): void {
    onChange(
      set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 }),
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.pickers}>
        <DatePicker
          accessibilityLabel={getText('viewingOffer.day', { number })}
          mode="date"
          value={value}
          minimumDate={startOfToday()}
          onChange={(day) => combineParts(day, value)}
        />
        <DatePicker
          accessibilityLabel={getText('viewingOffer.time', { number })}
          mode="time"
          value={value}
          onChange={(time) => combineParts(value, time)}
        />
      </View>
      {onRemove && (
        <IconButton
          icon={X}
          label={getText('viewingOffer.removeTime', { number })}
          fill="background"
          color="foregroundMuted"
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 7,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  pickers: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  remove: { marginRight: -10 },
  add: { alignSelf: 'flex-start', marginTop: spacing.xxs },
}));
