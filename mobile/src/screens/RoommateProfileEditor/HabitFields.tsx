import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { PickerField } from '../../components/ui/PickerField';
import { getText } from '../../locales';
import { formatHabit, HABIT_LEVELS, HABITS, type Habit } from '../../utils/roommateText';
import { FieldWithVisibility } from './FieldWithVisibility';
import type { ProfileControl, ProfileValues } from './profileForm';

const HABIT_ANSWERS: { [Name in Habit]: readonly ProfileValues[Name][] } = {
  schedule: ['early', 'flexible', 'night'],
  cleanliness: HABIT_LEVELS,
  smoking: ['no', 'outside', 'yes'],
  pets: ['none', 'ok', 'have'],
  partyLevel: HABIT_LEVELS,
};

export function HabitFields({ control }: { control: ProfileControl }): ReactElement {
  return (
    <>
      {HABITS.map((habit) => (
        <HabitField key={habit} control={control} habit={habit} />
      ))}
    </>
  );
}

function HabitField({ control, habit }: { control: ProfileControl; habit: Habit }): ReactElement {
  const { value, onChange } = useController({ control, name: habit }).field;
  return (
    <FieldWithVisibility control={control} field={habit}>
      <PickerField<ProfileValues[Habit]>
        label={getText(`roommateProfile.fields.${habit}`)}
        isLabelHidden
        options={HABIT_ANSWERS[habit].map((answer) => ({
          value: answer,
          label: formatHabit(habit, { [habit]: answer }) ?? '',
        }))}
        value={value}
        onChange={onChange}
      />
    </FieldWithVisibility>
  );
}
