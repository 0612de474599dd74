import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';

import { en } from './en';
import type { Translation } from './types';

interface LanguageDefinition {
  /** The language's own name for itself. */
  name: string;
  messages: Translation<typeof en>;
  dateLocale: Locale;
}

export const LANGUAGES = {
  en: { name: 'English', messages: en, dateLocale: enGB },
} satisfies Record<string, LanguageDefinition>;

export type Language = keyof typeof LANGUAGES;
export type LanguagePreference = Language | 'system';

export interface AppLocale {
  language: Language;
  /** The BCP 47 tag for numbers and dates. */
  tag: string;
}

function getLanguageCode(tag: string): string {
  return tag.split('-')[0] ?? tag;
}

function isLanguage(code: string): code is Language {
  return Object.hasOwn(LANGUAGES, code);
}

/** Formats follow the phone's own variant of the language, such as `de-CH`, if it lists one. */
export function resolveLocale(preference: LanguagePreference, phoneTags: string[]): AppLocale {
  const language =
    preference === 'system'
      ? (phoneTags.map(getLanguageCode).find(isLanguage) ?? 'en')
      : preference;
  const phoneTag = phoneTags.find((tag) => getLanguageCode(tag) === language);
  return { language, tag: phoneTag ?? LANGUAGES[language].dateLocale.code };
}
