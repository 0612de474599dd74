import type { Locale } from 'date-fns';
import { de as deDates } from 'date-fns/locale/de';
import { enGB as enDates } from 'date-fns/locale/en-GB';
import { es as esDates } from 'date-fns/locale/es';
import { fr as frDates } from 'date-fns/locale/fr';
import { tr as trDates } from 'date-fns/locale/tr';

import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { tr } from './tr';
import type { Messages } from './types';

interface LanguageDefinition {
  /** The language's own name for itself. */
  name: string;
  messages: Messages;
  dateLocale: Locale;
}

export const LANGUAGES = {
  en: { name: 'English', messages: en, dateLocale: enDates },
  de: { name: 'Deutsch', messages: de, dateLocale: deDates },
  fr: { name: 'Français', messages: fr, dateLocale: frDates },
  es: { name: 'Español', messages: es, dateLocale: esDates },
  tr: { name: 'Türkçe', messages: tr, dateLocale: trDates },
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
