import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schema } from '../api/types';
import { getText } from '../locales';
import { createRequiredTextSchema } from './fieldSchemas';

const MAX_NAME_LENGTH = 60;

/** The combinations of roles that a user can choose for themselves. */
export const ROLE_CHOICES = ['seeker', 'lister', 'both'] as const;

/** The answers of onboarding, which the user can edit later. */
export const accountSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH),
  role: z.enum(ROLE_CHOICES),
  university: z.custom<Schema<'University'> | null>(),
  city: z.custom<Schema<'City'> | null>((city) => city !== null, {
    error: () => getText('onboarding.location.cityRequired'),
  }),
});

export type AccountValues = z.infer<typeof accountSchema>;
export type AccountForm = UseFormReturn<AccountValues>;

export function toAccountValues(user: Schema<'User'>): AccountValues {
  const listerChoice = user.roles.includes('seeker') ? 'both' : 'lister';
  return {
    displayName: user.displayName ?? '',
    role: user.roles.includes('lister') ? listerChoice : 'seeker',
    university: user.university,
    city: user.city,
  };
}

export function toUserPatch(values: AccountValues): Schema<'UserPatch'> {
  return {
    displayName: values.displayName,
    roles: values.role === 'both' ? ['seeker', 'lister'] : [values.role],
    // The form hides the university from a lister, who keeps the stored one and its verification.
    universityId: values.role === 'lister' ? undefined : values.university?.id,
    cityId: values.city?.id,
  };
}
