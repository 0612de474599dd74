import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { I18n } from 'i18n-js';

import { en } from './en';
import type { MessageArguments, MessageAt, MessageKey } from './types';

export type TranslationKey = MessageKey<typeof en>;

const i18n = new I18n({ en });

/** Returns the text for `key` in the current language. Call it while rendering, not at import. */
export function translate<Key extends TranslationKey>(
  key: Key,
  ...[parameters]: MessageArguments<MessageAt<typeof en, Key>>
): string {
  return i18n.t(key, parameters);
}

/** The BCP 47 tag for numbers and dates. */
export function getFormattingLocale(): string {
  return 'en-GB';
}

export function getDateLocale(): Locale {
  return enGB;
}
