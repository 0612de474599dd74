import type { LanguagePreference } from '../locales/languages';
import type { AppearancePreference } from '../services/system';
import { createDeviceStore } from './persistedStore';

interface Preferences {
  appearance: AppearancePreference;
  language: LanguagePreference;
}

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  appearance: 'system',
  language: 'system',
});
