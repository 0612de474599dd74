import { resolveLocale } from './languages';

describe('resolveLocale', () => {
  it("uses the phone's first supported language", () => {
    const locale = resolveLocale('system', ['nl-BE', 'fr-BE', 'de-DE']);

    expect(locale).toEqual({ language: 'fr', tag: 'fr-BE' });
  });

  it('uses English when the phone has no supported language', () => {
    expect(resolveLocale('system', ['ja-JP'])).toEqual({ language: 'en', tag: 'en-GB' });
  });

  it("prefers the setting to the phone's language", () => {
    expect(resolveLocale('tr', ['de-DE'])).toEqual({ language: 'tr', tag: 'tr' });
  });

  it("formats by the phone's variant of the chosen language", () => {
    expect(resolveLocale('de', ['en-US', 'de-CH']).tag).toBe('de-CH');
  });
});
