import { getFormattingLocale } from '../locales';

/** Counts as the server does, so that an emoji is one character and not two. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

/** Upper-cases by the app's locale, in which a Turkish "i" becomes "İ". */
export function getInitial(name: string): string {
  const [firstCharacter = ''] = name;
  return firstCharacter.toLocaleUpperCase(getFormattingLocale());
}

/** Joins the facts that are present with commas. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(', ');
}

/** The part of a name that the server shows to other users. */
export function extractFirstName(displayName: string | null): string | null {
  return displayName?.split(/\s/)[0] ?? null;
}
