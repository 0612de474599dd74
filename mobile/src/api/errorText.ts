import { getText } from '../locales';
import { formatDuration } from '../utils/dates';
import { ApiError, ConnectionError } from './errors';
import type { Schema } from './types';

/** Returns what to tell the user about any error of a request. */
export function getErrorText(error: unknown): string {
  if (error instanceof ConnectionError) {
    return getText(`errors.connection.${error.reason}`);
  }
  if (!(error instanceof ApiError)) {
    return getText('errors.api.internal_error');
  }
  if (error.code === 'rate_limited') {
    const duration = formatDuration(error.retryAfterSeconds ?? 60);
    return getText('errors.api.rate_limited', { duration });
  }
  return getText(`errors.api.${error.code}`);
}

/** `formatLimit` writes the limit in the field's unit, such as cents as money. */
export function getFieldErrorText(
  { code, limit = 0 }: Schema<'FieldError'>,
  formatLimit: (limit: number) => string = String,
): string {
  return getText(`errors.field.${code}`, { limit: formatLimit(limit) });
}

/** Returns the text for the server's error at `field`, if `error` has one. */
export function findFieldErrorText(error: unknown, field: string): string | undefined {
  const fieldError = error instanceof ApiError ? error.fields[field] : undefined;
  return fieldError && getFieldErrorText(fieldError);
}
