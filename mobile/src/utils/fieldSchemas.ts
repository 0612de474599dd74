import { z } from 'zod';

import { getText } from '../locales';
import { parsePriceInput } from './money';
import { countCodePoints } from './text';

/** Trimmed text of at most `limit` code points, which may be empty. */
export function createOptionalTextSchema(limit: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= limit, {
      error: () => getText('errors.field.too_long', { limit }),
    });
}

export function createRequiredTextSchema(limit: number): z.ZodString {
  return createOptionalTextSchema(limit).min(1, {
    error: () => getText('errors.field.required'),
  });
}

/** Turns a typed amount into cents, and an empty field into null. */
export const optionalPriceSchema = z.string().transform((input, context) => {
  const cents = parsePriceInput(input);
  if (cents === null && input.trim() !== '') {
    context.addIssue({ code: 'custom', message: getText('errors.priceFormat') });
  }
  return cents;
});

/** Catches a typing slip early. The server decides what an address is. */
export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => getText('errors.emailFormat') });
