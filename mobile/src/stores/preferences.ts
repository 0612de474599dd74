import type { AppearancePreference } from '../services/system';
import { createDeviceStore } from './persistedStore';

interface Preferences {
  appearance: AppearancePreference;
}

export const usePreferences = createDeviceStore<Preferences>('preferences', {
  appearance: 'system',
});
