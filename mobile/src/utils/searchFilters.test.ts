import { changeCity, NO_FILTERS, toggleType, toSearchParameters } from './searchFilters';

const aachen = { id: 'aachen', currency: 'EUR' };
const cologne = { id: 'cologne', currency: 'EUR' };
const prague = { id: 'prague', currency: 'CZK' };

describe('changeCity', () => {
  const filters = { ...NO_FILTERS, city: aachen, university: { city: aachen }, priceMax: 60000 };

  it("drops the previous city's university", () => {
    expect(changeCity(filters, cologne).university).toBeNull();
  });

  it('keeps the price range within a currency', () => {
    expect(changeCity(filters, cologne).priceMax).toBe(60000);
  });

  it('drops the price range when the currency changes', () => {
    expect(changeCity(filters, prague).priceMax).toBeNull();
  });
});

describe('toggleType', () => {
  it('adds a type in a fixed order', () => {
    expect(toggleType(['flat'], 'room')).toEqual(['room', 'flat']);
  });

  it('removes a selected type', () => {
    expect(toggleType(['room', 'flat'], 'room')).toEqual(['flat']);
  });
});

describe('toSearchParameters', () => {
  it('omits furnished when the switch is off', () => {
    expect(toSearchParameters(NO_FILTERS).furnished).toBeUndefined();
  });
});
