import { getText, useAppLocale } from '.';
import { formatCalendarDate, formatDuration } from '../utils/dates';
import { formatMoney, formatPriceInput, parsePriceInput } from '../utils/money';
import { getInitial } from '../utils/text';
import { LANGUAGES, resolveLocale } from './languages';

function setPhoneLocale(tag) {
  useAppLocale.setState(resolveLocale('system', [tag]));
}

/** Returns a `[dotted key, text]` pair for every text in `tree`. */
function listTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholdersByKey(messages) {
  return Object.fromEntries(
    listTexts(messages).map(([key, text]) => {
      const placeholders = text.match(/%\{\w+\}/g) ?? [];
      // A singular may state its count as a word or a digit.
      const required = placeholders.filter(
        (name) => !(key.endsWith('.one') && name === '%{count}'),
      );
      return [key, required.sort()];
    }),
  );
}

describe('translations', () => {
  it.each(['de', 'fr', 'es', 'tr'])('has the English placeholders in %s', (language) => {
    const expected = listPlaceholdersByKey(LANGUAGES.en.messages);

    expect(listPlaceholdersByKey(LANGUAGES[language].messages)).toEqual(expected);
  });

  it('has no literal 1 in a French singular, which is also used for 0', () => {
    const singulars = listTexts(LANGUAGES.fr.messages).filter(([key]) => key.endsWith('.one'));

    expect(singulars.filter(([, text]) => /\b1\b/.test(text))).toEqual([]);
  });

  it('has no suffix on a Turkish placeholder', () => {
    const texts = listTexts(LANGUAGES.tr.messages);

    expect(texts.filter(([, text]) => /\}”?['’\p{L}]/u.test(text))).toEqual([]);
  });
});

describe('formats', () => {
  it.each([
    ['en', ['Show 0 places', 'Show 1 place', 'Show 2 places']],
    ['de', ['0 Inserate zeigen', '1 Inserat zeigen', '2 Inserate zeigen']],
    ['fr', ['Voir 0 annonce', 'Voir 1 annonce', 'Voir 2 annonces']],
    ['es', ['Ver 0 anuncios', 'Ver 1 anuncio', 'Ver 2 anuncios']],
    ['tr', ['0 ilanı göster', '1 ilanı göster', '2 ilanı göster']],
  ])('selects the plural form in %s', (tag, expected) => {
    setPhoneLocale(tag);

    expect([0, 1, 2].map((count) => getText('filters.showCount', { count }))).toEqual(expected);
  });

  it.each([
    ['en-GB', '15 October 2020'],
    ['de', '15. Oktober 2020'],
    ['fr', '15 octobre 2020'],
    ['es', '15 de octubre de 2020'],
    ['tr', '15 Ekim 2020'],
  ])('formats a date in %s', (tag, expected) => {
    setPhoneLocale(tag);

    expect(formatCalendarDate('2020-10-15')).toBe(expected);
  });

  it.each([
    ['en', '2 hours'],
    ['de', '2 Stunden'],
    ['fr', '2 heures'],
    ['es', '2 horas'],
    ['tr', '2 saat'],
  ])('formats a duration in %s', (tag, expected) => {
    setPhoneLocale(tag);

    expect(formatDuration(7200)).toBe(expected);
  });

  it.each([
    ['en', '€1,250.50'],
    ['de', '1.250,50\u00a0€'],
    ['fr', '1\u202f250,50\u00a0€'],
    ['es', '1250,50\u00a0€'],
    ['tr', '€1.250,50'],
  ])('formats an amount in %s', (tag, expected) => {
    setPhoneLocale(tag);

    expect(formatMoney(125050, 'EUR')).toBe(expected);
  });

  it.each([
    ['en', 'I'],
    ['tr', 'İ'],
  ])('upper-cases an initial in %s', (tag, expected) => {
    setPhoneLocale(tag);

    expect(getInitial('ipek')).toBe(expected);
  });
});

describe.each(['en-GB', 'en-US', 'de', 'de-AT', 'de-CH', 'fr', 'fr-CH', 'es', 'es-MX', 'tr'])(
  'parsePriceInput in %s',
  (tag) => {
    const amounts = [100, 45050, 120000, 125005, 1000000];
    beforeEach(() => setPhoneLocale(tag));

    it('reads the output of formatPriceInput', () => {
      expect(amounts.map((cents) => parsePriceInput(formatPriceInput(cents)))).toEqual(amounts);
    });

    it('reads the output of formatMoney', () => {
      for (const currency of ['EUR', 'GBP', 'CHF', 'TRY', 'USD']) {
        const texts = amounts.map((cents) => formatMoney(cents, currency));

        expect(texts.filter((text, index) => parsePriceInput(text) !== amounts[index])).toEqual([]);
      }
    });
  },
);
