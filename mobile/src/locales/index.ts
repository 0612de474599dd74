import type { Locale } from 'date-fns';
import { I18n } from 'i18n-js';
import { create } from 'zustand';

import type { en } from './en';
import { LANGUAGES, resolveLocale, type AppLocale, type Language } from './languages';
import type { MessageArguments, MessageAt, MessageKey } from './types';

type TranslationKey = MessageKey<typeof en>;

/** The navigator remounts when this changes, so that no screen has to subscribe to it. */
export const useAppLocale = create<AppLocale>(() => resolveLocale('system', []));

const i18n = new I18n(
  Object.fromEntries(Object.entries(LANGUAGES).map(([code, { messages }]) => [code, messages])),
);
// French uses the singular for 0 too. The other languages share the default rule.
i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

/** Returns the text for `key` in the current language. Call it while rendering, not at import. */
export function getText<Key extends TranslationKey>(
  key: Key,
  ...[parameters]: MessageArguments<MessageAt<typeof en, Key>>
): string {
  return i18n.t(key, { ...parameters, locale: getLanguage() });
}

export function getLanguage(): Language {
  return useAppLocale.getState().language;
}

export function getFormattingLocale(): string {
  return useAppLocale.getState().tag;
}

export function getDateLocale(): Locale {
  return LANGUAGES[getLanguage()].dateLocale;
}
