import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { ApiError } from '../../api/errors';
import { getFieldErrorText } from '../../api/errorText';
import type { Schema } from '../../api/types';
import { MAX_UNIVERSITY_NAME_LENGTH } from '../../components/catalogue/UniversityRequestForm';
import { getText } from '../../locales';
import type { Coordinate } from '../../services/map';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../utils/fieldSchemas';

const MAX_SHORT_NAME_LENGTH = 24;

export const universitySchema = z.object({
  name: createRequiredTextSchema(MAX_UNIVERSITY_NAME_LENGTH),
  shortName: createOptionalTextSchema(MAX_SHORT_NAME_LENGTH),
  emailDomains: z.string(),
  city: z.custom<Schema<'City'>>(),
  campus: z.custom<Coordinate>(Boolean, { error: () => getText('universityReview.campusHint') }),
});

type UniversityValues = z.infer<typeof universitySchema>;
export type UniversityForm = UseFormReturn<UniversityValues>;

export function toNewUniversity(values: UniversityValues): Schema<'NewUniversity'> {
  return {
    name: values.name,
    shortName: values.shortName,
    emailDomains: values.emailDomains.split(/[\s,;]+/).filter(Boolean),
    cityId: values.city.id,
    lat: values.campus.latitude,
    lng: values.campus.longitude,
  };
}

/** Puts the server's field errors at their fields. */
export function showFieldErrors(setError: UniversityForm['setError'], error: Error): void {
  const { name, emailDomains, lat } =
    error instanceof ApiError ? error.fields : ({} as Schema<'FieldErrors'>);
  if (name) {
    const isTaken = name.code === 'already_exists';
    setError(
      'name',
      { message: isTaken ? getText('universityReview.nameTaken') : getFieldErrorText(name) },
      { shouldFocus: true },
    );
  }
  if (emailDomains) {
    const isMalformed = emailDomains.code === 'invalid';
    setError('emailDomains', {
      message: isMalformed
        ? getText('universityReview.domainsFormat')
        : getFieldErrorText(emailDomains),
    });
  }
  if (lat) {
    setError('campus', { message: getFieldErrorText(lat) });
  }
}
