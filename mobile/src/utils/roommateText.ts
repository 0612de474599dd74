import { isThisYear } from 'date-fns/isThisYear';

import type { Schema } from '../api/types';
import { getFormattingLocale, getText } from '../locales';
import { parseCalendarDate } from './dates';
import { formatMoney } from './money';

type Profile = Schema<'RoommateProfile'>;

export const HABITS = ['schedule', 'cleanliness', 'smoking', 'pets', 'partyLevel'] as const;
export const HABIT_LEVELS = [1, 2, 3, 4, 5] as const;

export type Habit = (typeof HABITS)[number];

export function getFirstName(user: Schema<'PublicUser'>): string {
  return user.firstName ?? getText('roommateProfile.unnamed');
}

/** Formats `2027-04` as "April", with the year unless it is the current one. */
export function formatMonth(yearMonth: string): string {
  const date = parseCalendarDate(yearMonth);
  return date.toLocaleDateString(getFormattingLocale(), {
    month: 'long',
    year: isThisYear(date) ? undefined : 'numeric',
  });
}

export function formatBudget({ budgetMin, budgetMax, currency }: Profile): string | undefined {
  if (budgetMin === undefined || budgetMax === undefined || !currency) {
    return undefined;
  }
  const [min, max] = [formatMoney(budgetMin, currency), formatMoney(budgetMax, currency)];
  return min === max
    ? getText('roommateProfile.budgetAmount', { amount: min })
    : getText('roommateProfile.budgetRange', { min, max });
}

export function formatStudyPlan({ universityName, moveIn }: Profile): string | undefined {
  if (!moveIn) {
    return universityName;
  }
  const month = formatMonth(moveIn);
  return universityName
    ? getText('roommateProfile.universityAndMonth', { university: universityName, month })
    : getText('roommateProfile.fromMonth', { month });
}

/** Returns undefined for an answer that the viewer may not see. */
export function formatHabit(habit: Habit, answers: Pick<Profile, Habit>): string | undefined {
  const { schedule, smoking, pets } = answers;
  switch (habit) {
    case 'schedule':
      return schedule && getText(`roommateProfile.habits.schedule.${schedule}`);
    case 'smoking':
      return smoking && getText(`roommateProfile.habits.smoking.${smoking}`);
    case 'pets':
      return pets && getText(`roommateProfile.habits.pets.${pets}`);
    default: {
      const level = HABIT_LEVELS.find((value) => value === answers[habit]);
      return level && getText(`roommateProfile.habits.${habit}.level${level}`);
    }
  }
}

export function formatAnswer(field: Schema<'ScoredField'>, profile: Profile): string | undefined {
  if (field === 'budget') {
    return formatBudget(profile);
  }
  return field === 'university' ? profile.universityName : formatHabit(field, profile);
}

export function hasPrivateAnswers(profile: Profile): boolean {
  const fields = ['budgetMin', 'universityId', 'moveIn', 'bio', 'photoKeys', ...HABITS] as const;
  return fields.some((field) => profile[field] === undefined);
}
