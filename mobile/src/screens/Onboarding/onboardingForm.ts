import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schema } from '../../api/types';
import { translate } from '../../locales';
import { displayNameSchema } from '../../utils/fieldSchemas';
import { ROLE_CHOICES, toRoles } from '../../utils/roles';

export const onboardingSchema = z.object({
  displayName: displayNameSchema,
  role: z.enum(ROLE_CHOICES),
  university: z.custom<Schema<'University'> | null>(),
  city: z.custom<Schema<'City'> | null>((city) => city !== null, {
    error: () => translate('onboarding.location.cityRequired'),
  }),
});

export type OnboardingValues = z.infer<typeof onboardingSchema>;

export interface OnboardingStepProps {
  form: UseFormReturn<OnboardingValues>;
  onSubmit: () => void;
}

export const initialOnboardingValues: OnboardingValues = {
  displayName: '',
  role: 'seeker',
  university: null,
  city: null,
};

export function toUserPatch(values: OnboardingValues): Schema<'UserPatch'> {
  return {
    displayName: values.displayName,
    roles: toRoles(values.role),
    universityId: values.role === 'lister' ? null : values.university?.id,
    cityId: values.city?.id,
  };
}
