import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Schema } from '../../api/types';
import { toFormFiles, type FormFile } from '../../components/uploads/formFiles';
import { getText } from '../../locales';
import { createOptionalTextSchema, optionalPriceSchema } from '../../utils/fieldSchemas';
import { formatPriceInput } from '../../utils/money';

export const MAX_BIO_LENGTH = 500;
export const MAX_PHOTO_COUNT = 6;
const OFFERED_MONTH_COUNT = 18;

type OwnProfile = Schema<'OwnRoommateProfile'>;
type FieldVisibility = Required<Schema<'ProfileVisibility'>>;

export type ProfileField = keyof FieldVisibility;

const DEFAULT_VISIBILITY: FieldVisibility = {
  budget: 'everyone',
  university: 'everyone',
  moveIn: 'everyone',
  cleanliness: 'everyone',
  schedule: 'everyone',
  smoking: 'everyone',
  pets: 'everyone',
  partyLevel: 'everyone',
  bio: 'everyone',
  photos: 'everyone',
};

const amountSchema = z
  .string()
  .trim()
  .min(1, { error: () => getText('errors.field.required') })
  .pipe(optionalPriceSchema)
  .transform((cents) => cents ?? 0);

export const profileSchema = z
  .object({
    photos: z.custom<FormFile[]>(),
    budgetMin: amountSchema,
    budgetMax: amountSchema,
    currency: z.string().optional(),
    moveIn: z.string(),
    schedule: z.custom<Schema<'ScheduleHabit'>>(),
    cleanliness: z.number(),
    smoking: z.custom<Schema<'SmokingHabit'>>(),
    pets: z.custom<Schema<'PetsHabit'>>(),
    partyLevel: z.number(),
    bio: createOptionalTextSchema(MAX_BIO_LENGTH),
    visibility: z.custom<FieldVisibility>(),
    isPaused: z.boolean(),
  })
  .refine(({ budgetMin, budgetMax }) => budgetMin <= budgetMax, {
    path: ['budgetMax'],
    error: () => getText('profileEditor.budgetOrder'),
  });

export type ProfileValues = z.input<typeof profileSchema>;
export type ProfileControl = Control<ProfileValues, unknown, z.output<typeof profileSchema>>;

function getMonthAfter(monthCount: number): string {
  return format(addMonths(new Date(), monthCount), 'yyyy-MM');
}

/** The coming months, and `savedMonth` even if it has passed. */
export function listMoveInMonths(savedMonth: string): string[] {
  const months = Array.from({ length: OFFERED_MONTH_COUNT }, (_, index) => getMonthAfter(index));
  return [...new Set([savedMonth, ...months])].sort();
}

/** After a move to a city with another currency, the budget has to be entered again. */
export function toProfileValues(profile: OwnProfile | null, user: Schema<'User'>): ProfileValues {
  const currency = (user.city ?? user.university?.city)?.currency ?? profile?.currency;
  const budget = profile?.currency === currency ? profile : null;
  return {
    photos: toFormFiles(profile?.photoKeys ?? []),
    budgetMin: formatPriceInput(budget?.budgetMin),
    budgetMax: formatPriceInput(budget?.budgetMax),
    currency,
    moveIn: profile?.moveIn ?? getMonthAfter(1),
    schedule: profile?.schedule ?? 'flexible',
    cleanliness: profile?.cleanliness ?? 3,
    smoking: profile?.smoking ?? 'no',
    pets: profile?.pets ?? 'ok',
    partyLevel: profile?.partyLevel ?? 3,
    bio: profile?.bio ?? '',
    visibility: { ...DEFAULT_VISIBILITY, ...profile?.visibility },
    isPaused: profile?.active === false,
  };
}

/** The photos are left out: their keys exist only once the uploads have finished. */
export function toProfileRequest(values: z.output<typeof profileSchema>): OwnProfile {
  const { photos, isPaused, ...answers } = values;
  return { ...answers, active: !isPaused };
}
