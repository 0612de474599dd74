import { ApiError } from '../../api/errors';
import { listFormErrors, listServerErrors } from './fieldErrors';
import { createInitialValues } from './listingForm';

const emptyValues = createInitialValues({
  id: 'aachen',
  name: 'Aachen',
  country: 'DE',
  lat: 50.78,
  lng: 6.08,
  currency: 'EUR',
  priceCap: 1_000_000,
  timeZone: 'Europe/Berlin',
});

describe('listFormErrors', () => {
  it.each([
    [{}],
    [{ price: '10.000', deposit: '60.000' }],
    [{ title: '🏠'.repeat(80) }],
    [{ availableFrom: '2027-09-01', availableUntil: '2027-09-01' }],
  ])('accepts a draft with %j', (values) => {
    expect(listFormErrors({ ...emptyValues, ...values }, 'draft')).toEqual([]);
  });

  it.each([
    [{ price: '400-500' }, 'price', 'Enter one amount, like 450 or 450.50.'],
    [{ price: '0,99' }, 'price', 'At least €1.'],
    [{ price: '10001' }, 'price', 'At most €10,000.'],
    [{ price: '420', deposit: '2520.01' }, 'deposit', 'At most €2,520, six times the rent.'],
    [{ title: '🏠'.repeat(81) }, 'title', 'Use at most 80 characters.'],
    [
      { availableFrom: '2027-09-01', availableUntil: '2027-08-31' },
      'availableUntil',
      'Choose a date after the start.',
    ],
  ])('refuses a draft with %j', (values, field, message) => {
    expect(listFormErrors({ ...emptyValues, ...values }, 'draft')).toEqual([{ field, message }]);
  });

  it('counts a title of only spaces as missing', () => {
    const errors = listFormErrors({ ...emptyValues, title: '  ' }, 'complete');

    expect(errors).toContainEqual({ field: 'title', message: 'Give your place a title.' });
  });
});

describe('listServerErrors', () => {
  it('writes the limit of an amount as money', () => {
    const error = new ApiError(422, {
      code: 'validation_failed',
      message: 'invalid fields',
      fields: { priceMonthly: { code: 'too_large', message: 'too large', limit: 1_000_000 } },
    });

    expect(listServerErrors(error, 'EUR')).toEqual([
      { field: 'price', message: 'At most €10,000.' },
    ]);
  });
});
