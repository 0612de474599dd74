import { createAccountStore } from './persistedStore';

export const useDeckFilter = createAccountStore('deck-filter', { isNearbyOnly: false });
