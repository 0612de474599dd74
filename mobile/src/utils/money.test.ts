import { useAppLocale } from '../locales';
import { formatMoney, formatPriceInput, isCurrencySymbolTrailing, parsePriceInput } from './money';

describe('parsePriceInput', () => {
  it.each(['512,05', '512.05', '€ 512.05', '512,05 €', ' 512.05 EUR ', 'CHF 512.05'])(
    'reads the decimals of %j',
    (input) => {
      expect(parsePriceInput(input)).toBe(51205);
    },
  );

  it.each(['1.200', '1,200', '1 200', '1\u202f200', '1’200', '1.200,00', '1,200.00', '1.200,-'])(
    'reads the thousands of %j',
    (input) => {
      expect(parsePriceInput(input)).toBe(120000);
    },
  );

  it('reads one decimal as tenths', () => {
    expect(parsePriceInput('450,5')).toBe(45050);
  });

  it('accepts a separator that has no decimals yet', () => {
    expect(parsePriceInput('450.')).toBe(45000);
  });

  it.each(['12.3.4', '400-500', '-400', '1.200.50', '0.500', '1234.567', '1e3', '2k', 'free', ''])(
    'returns null for %j',
    (input) => {
      expect(parsePriceInput(input)).toBeNull();
    },
  );

  it('returns null for an amount beyond the safe integer range', () => {
    expect(parsePriceInput('9'.repeat(20))).toBeNull();
  });
});

describe('formatPriceInput', () => {
  it.each([100, 51205, 120000, 100000050])('round-trips %i cents', (cents) => {
    expect(parsePriceInput(formatPriceInput(cents))).toBe(cents);
  });
});

describe('formatMoney', () => {
  it('omits the decimals of a whole amount', () => {
    expect(formatMoney(252000, 'EUR')).toBe('€2,520');
  });

  it('shows both decimals of a fractional amount', () => {
    expect(formatMoney(45050, 'EUR')).toBe('€450.50');
  });
});

describe('isCurrencySymbolTrailing', () => {
  afterEach(() => useAppLocale.setState(useAppLocale.getInitialState()));

  it.each([
    ['en-GB', false],
    ['de-DE', true],
    ['de-AT', false],
  ])('follows the locale %s', (tag, expected) => {
    useAppLocale.setState({ tag });

    expect(isCurrencySymbolTrailing('EUR')).toBe(expected);
  });
});
